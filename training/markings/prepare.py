"""Collects the fonts, textures and photographed lines for training into one directory."""

import argparse
import csv
import random
import shutil
from pathlib import Path

from PIL import Image, ImageOps

from training.markings.photographed_lines import build_line_atlas

TEXTURE_SIZE_PX = 192
TEXTURE_COUNT = 320
FONT_PATTERNS = [
    "*-latin-[34579]00-normal.woff",
    "*-latin-[47]00-italic.woff",
    "routed-gothic*.ttf",
    "OSP-DIN.ttf",
    "OCRB.otf",
    "NationalPark-[HR]*.otf",
]


def list_training_photos(photo_directory: Path, views: set[str]) -> list[Path]:
    """Lists train-split photos, except those of tyres on which markings are evaluated."""
    with (photo_directory / "markings.csv").open() as file:
        evaluated_groups = {row["group"] for row in csv.DictReader(file)}
    with (photo_directory / "condition.csv").open() as file:
        return [
            photo_directory / row["file"]
            for row in csv.DictReader(file)
            if row["split"] == "train"
            and row["view"] in views
            and row["group"] not in evaluated_groups
        ]


def build_texture_atlas(photo_paths: list[Path], crop_fraction: float) -> Image.Image:
    """Stacks random square crops vertically. Mirroring makes any lettering in them a non-target."""
    atlas = Image.new("L", (TEXTURE_SIZE_PX, TEXTURE_SIZE_PX * TEXTURE_COUNT))
    for index, photo_path in enumerate(random.sample(photo_paths, TEXTURE_COUNT)):
        photo = Image.open(photo_path).convert("L")
        side = round(min(photo.size) * crop_fraction)
        left, top = random.randint(0, photo.width - side), random.randint(0, photo.height - side)
        crop = photo.resize((TEXTURE_SIZE_PX,) * 2, box=(left, top, left + side, top + side))
        atlas.paste(ImageOps.mirror(crop), (0, index * TEXTURE_SIZE_PX))
    return atlas


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("font_source_directory", type=Path)
    parser.add_argument("data_directory", type=Path)
    arguments = parser.parse_args()

    random.seed(0)
    font_directory = arguments.data_directory / "fonts"
    font_directory.mkdir(parents=True, exist_ok=True)
    for pattern in FONT_PATTERNS:
        for font_path in arguments.font_source_directory.rglob(pattern):
            shutil.copy(font_path, font_directory)
    for name, views, crop_fraction in [
        ("rubber", {"close-up"}, 0.4),
        ("scenes", {"tread", "other"}, 0.8),
    ]:
        photo_paths = list_training_photos(arguments.photo_directory, views)
        atlas = build_texture_atlas(photo_paths, crop_fraction)
        atlas.save(arguments.data_directory / f"{name}.jpg", quality=88)
    build_line_atlas(arguments.photo_directory).save(arguments.data_directory / "lines.png")


if __name__ == "__main__":
    main()
