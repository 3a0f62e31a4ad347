"""Reads and writes labelled photo directories (image files listed in condition.csv)."""

import csv
import zlib
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

LABELS_FILE_NAME = "condition.csv"
FOLD_COUNT = 4

Pixels = NDArray[np.uint8]


@dataclass(frozen=True)
class Box:
    """Coordinates are fractions of the photo's width and height."""

    label: str
    left: float
    top: float
    right: float
    bottom: float


@dataclass(frozen=True)
class Photo:
    path: Path
    source: str
    view: str
    label: str
    group: str
    boxes: tuple[Box, ...] = ()

    @property
    def fold_index(self) -> int:
        """Photos of one tyre share a group, and therefore a cross-validation fold."""
        return zlib.crc32(self.group.encode()) % FOLD_COUNT


def parse_boxes(text: str) -> tuple[Box, ...]:
    entries = [entry.split() for entry in text.split(";") if entry]
    return tuple(Box(label, *map(float, coordinates)) for label, *coordinates in entries)


def format_boxes(boxes: Iterable[Box]) -> str:
    return ";".join(
        f"{box.label} {box.left:.3f} {box.top:.3f} {box.right:.3f} {box.bottom:.3f}"
        for box in boxes
    )


def read_training_photos(directory: Path) -> list[Photo]:
    """Returns the `train` split. No other split may fit weights, so none is ever read."""
    with (directory / LABELS_FILE_NAME).open(newline="") as file:
        return [
            Photo(
                path=directory / row["file"],
                source=row["source"],
                view=row["view"],
                label=row["label"],
                group=row["group"],
                boxes=parse_boxes(row["boxes"]),
            )
            for row in csv.DictReader(file)
            if row["split"] == "train"
        ]


def write_training_photos(directory: Path, photos: Iterable[Photo]) -> None:
    with (directory / LABELS_FILE_NAME).open("w", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(["file", "source", "view", "label", "split", "group", "boxes"])
        for photo in photos:
            labels = [photo.source, photo.view, photo.label, "train", photo.group]
            writer.writerow([photo.path.relative_to(directory), *labels, format_boxes(photo.boxes)])


def load_pixels(photo: Photo, mode: str) -> Pixels:
    """`mode` is Pillow's: "L" for greyscale, "RGB" for colour."""
    with Image.open(photo.path) as image:
        return np.array(image.convert(mode))
