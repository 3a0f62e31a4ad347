"""Trains the network that segments a wheel and estimates how far its tyre is compressed."""
