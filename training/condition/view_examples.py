"""Augmented colour pictures for the view classifier."""

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageEnhance

from training.condition.photos import Photo, Pixels
from training.condition.view_network import INPUT_SIDE_PX


def get_view(photo: Photo) -> str:
    return "sidewall" if photo.view == "close-up" else photo.view


def augment_picture(picture: Image.Image, view: str, rng: Generator) -> Pixels:
    min_crop_fraction = {"wheel": 0.85, "other": 0.35}.get(view, 0.7)
    crop_size = rng.uniform(min_crop_fraction, 1, 2) * picture.size
    left, top = rng.uniform(0, picture.size - crop_size)
    crop_box = (left, top, left + crop_size[0], top + crop_size[1])
    side_px = INPUT_SIDE_PX if rng.random() < 0.6 else int(rng.integers(130, INPUT_SIDE_PX))
    picture = picture.resize((side_px, side_px), Image.Resampling.LANCZOS, crop_box)
    picture = picture.resize((INPUT_SIDE_PX, INPUT_SIDE_PX))

    if view != "wheel" and rng.random() < 0.5:
        picture = picture.transpose(Image.Transpose(int(rng.integers(7))))
    saturation = 0 if rng.random() < 0.2 else rng.uniform(0.5, 1.4)
    picture = ImageEnhance.Color(picture).enhance(saturation)
    picture = ImageEnhance.Contrast(picture).enhance(rng.uniform(0.7, 1.25))
    brightness = rng.uniform(0.3, 0.6) if rng.random() < 0.2 else rng.uniform(0.75, 1.2)
    return np.array(ImageEnhance.Brightness(picture).enhance(brightness))


def create_view_examples(photo: Photo, copy_count: int, rng: Generator) -> list[Pixels]:
    with Image.open(photo.path) as image:
        image.thumbnail((2 * INPUT_SIDE_PX, 2 * INPUT_SIDE_PX), reducing_gap=1)
        picture = image.convert("RGB")
    return [augment_picture(picture, photo.view, rng) for _ in range(copy_count)]
