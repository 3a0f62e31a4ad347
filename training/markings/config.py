"""Constants that training shares with the TypeScript reader."""

import json
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]
_CONFIG = json.loads((REPOSITORY_ROOT / "analysis/markings/text-model-config.json").read_text())

# Class 0 is the CTC blank. "<" and ">" are the ends of an oval mould plate.
ALPHABET: str = _CONFIG["alphabet"]
STRIDE_PX: int = _CONFIG["stridePx"]
CROP_HEIGHT_PX: int = _CONFIG["cropHeightPx"]
CAP_HEIGHT_PX: int = _CONFIG["capHeightPx"]
CHARACTER_PITCH_PX: int = _CONFIG["characterPitchPx"]

# A canvas is a flat sidewall band at twice the photo's resolution.
CANVAS_HEIGHT_PX = 320
CANVAS_WIDTH_PX = 1280
CROP_WIDTH_PX = 208

FloatImage = NDArray[np.float32]
ByteImage = NDArray[np.uint8]


def get_symbol_class(symbol: str) -> int:
    return ALPHABET.index(symbol) + 1
