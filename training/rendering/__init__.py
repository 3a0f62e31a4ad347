"""Procedural renderer for pictures of wheels and their segmentation masks."""
