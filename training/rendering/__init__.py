"""Procedural path tracer for pictures of wheels and their segmentation masks."""
