"""Writes a labelled directory of edited training photos and drawn tyre-free pictures."""

import argparse
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from dataclasses import replace
from functools import partial
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator
from PIL import Image

from training.condition.defect_labels import get_defect_boxes
from training.condition.imaging import FloatImage, convert_to_float, convert_to_pixels
from training.condition.photos import (
    Box,
    Photo,
    load_pixels,
    read_training_photos,
    write_training_photos,
)
from training.condition.synthesis.negatives import draw_negative
from training.condition.synthesis.photo_edits import add_bulge, add_cracks, replace_tread

# An edited photo keeps its original's group, so that both fall in the same fold.
Example = tuple[FloatImage, Photo]


def choose_photo(photos: list[Photo], rng: Generator, accept: Callable[[Photo], bool]) -> Example:
    candidates = [photo for photo in photos if accept(photo)]
    photo = candidates[rng.integers(len(candidates))]
    return convert_to_float(load_pixels(photo, "L")), photo


def is_sound_sidewall(photo: Photo) -> bool:
    return photo.label == "sound" and photo.view in ("sidewall", "close-up")


def create_bulge_example(photos: list[Photo], rng: Generator) -> Example:
    image, photo = choose_photo(photos, rng, is_sound_sidewall)
    image, box = add_bulge(image, rng)
    return image, replace(
        photo, source="synthetic-bulge", view="sidewall", label="bulge", boxes=(box,)
    )


def create_crack_example(photos: list[Photo], rng: Generator) -> Example:
    if rng.random() < 0.3:
        # Only the bulge photos frame a sidewall as drivers do, and their boxes lie on rubber.
        image, photo = choose_photo(photos, rng, lambda photo: photo.label == "bulge")
        area = get_defect_boxes(photo)[0]
    else:
        image, photo = choose_photo(photos, rng, is_sound_sidewall)
        area = Box("sound", *rng.uniform(0.1, 0.4, 2), *rng.uniform(0.6, 0.9, 2))
    image, box = add_cracks(image, area, rng)
    boxes = (*get_defect_boxes(photo), box)
    return image, replace(photo, source="synthetic-crack", label="cracked", boxes=boxes)


def create_tread_example(photos: list[Photo], rng: Generator) -> Example:
    """Puts a sound tread on a worn tyre's car, or a scrap one so that the seam gives no label."""
    image, host = choose_photo(photos, rng, lambda photo: photo.label == "worn")
    tread_label, label = ("sound", "sound") if rng.random() < 0.7 else ("scrap", "worn")
    tread, _ = choose_photo(
        [photo for photo in photos if photo.fold_index == host.fold_index],
        rng,
        lambda photo: photo.view == "tread" and photo.label == tread_label,
    )
    boxes = tuple(replace(box, label=label) for box in get_defect_boxes(host))
    for box in boxes:
        image = replace_tread(image, box, tread)
    return image, replace(host, source="synthetic-tread", label=label, boxes=boxes)


def create_negative_example(_photos: list[Photo], rng: Generator) -> Example:
    photo = Photo(Path(), "synthetic-negative", "other", "not-a-tyre", group=str(rng.random()))
    return draw_negative(rng), photo


EXAMPLE_FACTORIES = (
    create_bulge_example,
    create_crack_example,
    create_tread_example,
    create_negative_example,
)


def write_example(photos: list[Photo], output_directory: Path, index: int) -> Photo:
    create_example = EXAMPLE_FACTORIES[index % len(EXAMPLE_FACTORIES)]
    image, photo = create_example(photos, np.random.default_rng(index))
    path = output_directory / f"{index}.jpg"
    Image.fromarray(convert_to_pixels(image)).save(path, quality=92)
    return replace(photo, path=path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--count", type=int, default=1600)
    arguments = parser.parse_args()

    cv2.setNumThreads(0)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    photos = read_training_photos(arguments.photo_directory)
    write_indexed_example = partial(write_example, photos, arguments.output_directory)
    with ProcessPoolExecutor() as executor:
        examples = executor.map(write_indexed_example, range(arguments.count), chunksize=20)
        write_training_photos(arguments.output_directory, examples)


if __name__ == "__main__":
    main()
