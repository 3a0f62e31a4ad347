"""Raster helpers shared by the surface maps."""

import cv2
import numpy as np
from numpy.typing import ArrayLike

from training.rendering.scene import ByteImage, FloatImage

SUBPIXEL_BITS = 4


def fill_polygon(mask: ByteImage, points: ArrayLike, value: int = 255) -> None:
    """Fills the polygon whose `points` are (x, y) pixel coordinates."""
    fixed_point = np.round(np.asarray(points) * 2**SUBPIXEL_BITS).astype(np.int32)
    cv2.fillPoly(mask, [fixed_point], (value,), shift=SUBPIXEL_BITS)


def blur_image(image: ArrayLike, sigma_pixels: float) -> FloatImage:
    blurred = cv2.GaussianBlur(np.asarray(image, np.float32), (0, 0), sigma_pixels)
    return np.asarray(blurred, np.float32)


def compute_signed_distance(mask: ByteImage, pixel_size: float) -> FloatImage:
    """Returns the distance to the edge of `mask` in units of `pixel_size`, negative inside."""
    outside = cv2.distanceTransform(255 - mask, cv2.DIST_L2, cv2.DIST_MASK_5)
    inside = cv2.distanceTransform(mask, cv2.DIST_L2, cv2.DIST_MASK_5)
    limit = max(mask.shape)
    return blur_image(np.clip(outside - inside, -limit, limit) * pixel_size, 1.1)
