"""Turns linear radiance into the picture that a phone camera would store."""

import numpy as np

from training.rendering.scene import ByteImage, FloatImage

DISPLAY_GAMMA = 2.2


def apply_camera_response(radiance: FloatImage, mean_level: float, contrast: float) -> ByteImage:
    """Auto-exposes to about `mean_level` (0 to 1), then blends in `contrast` of an S-curve."""
    encoded = np.maximum(radiance, 0) ** (1 / DISPLAY_GAMMA)
    exposed = encoded * (mean_level / max(float(encoded.mean()), 1e-3))
    compressed = exposed / (1 + exposed**4) ** 0.25
    s_curve = compressed * compressed * (3 - 2 * compressed)
    levels = 255 * (compressed + contrast * (s_curve - compressed))
    return np.asarray(np.clip(levels + 0.5, 0, 255), np.uint8)
