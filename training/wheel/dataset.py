"""The record layout of a rendered dataset file."""

import numpy as np

IMAGE_SIZE = 192

# `masks` holds the coverage of rim, sidewall, tread and the unloaded tyre disc.
RECORD_TYPE = np.dtype(
    [
        ("pixels", np.uint8, (IMAGE_SIZE, IMAGE_SIZE, 3)),
        ("masks", np.uint8, (IMAGE_SIZE, IMAGE_SIZE, 4)),
        ("height_ratio", np.float32),
    ]
)
