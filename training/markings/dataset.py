"""An endless stream of sidewall reliefs with their line geometry and labelled crop windows."""

import random
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import cv2
import torch
from torch import Tensor
from torch.utils.data import IterableDataset

from training.markings.config import (
    CANVAS_WIDTH_PX,
    CHARACTER_PITCH_PX,
    CROP_WIDTH_PX,
    get_symbol_class,
)
from training.markings.layout import Character, TextLine, generate_sidewall
from training.markings.sampling import sample_boolean

MAX_LINE_COUNT = 32
CROPS_PER_CANVAS = 4
MAX_LABEL_LENGTH = 40
MIN_LEGIBLE_CAP_HEIGHT_PX = 16
MARKING_KINDS = ("brand", "size", "tin")


class Sample(NamedTuple):
    # (2, canvas height, canvas width): quantised height and reflectance.
    relief: Tensor
    # (MAX_LINE_COUNT, 6): left, right, centre y, cap height, pitch, is a marking. Zero-padded.
    lines: Tensor
    # (CROPS_PER_CANVAS, 4): centre x, centre y, width, cap height. Negative sizes invert the crop.
    windows: Tensor
    # (CROPS_PER_CANVAS, MAX_LABEL_LENGTH): class indices. Zero-padded.
    labels: Tensor
    # Like `labels`: each character's centre, from -0.5 to 0.5 across its window.
    positions: Tensor


def list_characters(
    lines: list[TextLine], target: TextLine, left: float, right: float
) -> list[Character]:
    """Lists the characters between `left` and `right` of the lines collinear with `target`."""
    left, right = max(0, left), min(CANVAS_WIDTH_PX, right)
    characters = [
        character
        for line in sorted(lines, key=lambda line: line.left)
        if abs(line.centre_y - target.centre_y) < 0.3 * target.cap_height
        and 0.55 < line.cap_height / target.cap_height < 1.6
        for character in [*line.characters, Character(" ", line.right, line.right)]
        if left <= 0.7 * character.left + 0.3 * character.right
        and right >= 0.3 * character.left + 0.7 * character.right
    ]
    text = "".join(character.symbol for character in characters)
    return characters[len(text) - len(text.lstrip()) : len(text.rstrip())][:MAX_LABEL_LENGTH]


def sample_window(
    lines: list[TextLine], target: TextLine
) -> tuple[list[float], list[int], list[float]]:
    """Returns one row each of `Sample.windows`, `Sample.labels` and `Sample.positions`."""
    width = target.pitch * CROP_WIDTH_PX / CHARACTER_PITCH_PX * random.lognormvariate(0, 0.13)
    right = min(target.right, CANVAS_WIDTH_PX)
    slack = abs(width - (right - target.left)) / 2 + target.pitch
    centre_x = (target.left + right) / 2 + random.uniform(-slack, slack)
    labels, positions = [0] * MAX_LABEL_LENGTH, [0.0] * MAX_LABEL_LENGTH
    # Upside-down text has an empty label, so that it is never misread as digits.
    if sample_boolean(0.04):
        return [centre_x, target.centre_y, -width, -target.cap_height], labels, positions
    characters = list_characters(lines, target, centre_x - width / 2, centre_x + width / 2)
    for index, character in enumerate(characters):
        labels[index] = get_symbol_class(character.symbol)
        positions[index] = ((character.left + character.right) / 2 - centre_x) / width
    return [centre_x, target.centre_y, width, target.cap_height], labels, positions


def generate_sample(font_paths: list[Path]) -> Sample:
    relief, lines = generate_sidewall(font_paths)
    legible_lines = [line for line in lines if line.cap_height >= MIN_LEGIBLE_CAP_HEIGHT_PX]
    if not legible_lines:
        return generate_sample(font_paths)
    legible_lines.sort(key=lambda line: random.random() - 0.5 * (line.kind in MARKING_KINDS))
    targets = (legible_lines * CROPS_PER_CANVAS)[:CROPS_PER_CANVAS]
    windows, labels, positions = zip(
        *(sample_window(lines, target) for target in targets), strict=True
    )
    line_rows = [
        [
            max(0, line.left),
            min(CANVAS_WIDTH_PX, line.right),
            line.centre_y,
            line.cap_height,
            line.pitch,
            line.kind in MARKING_KINDS,
        ]
        for line in lines
    ] + [[0.0] * 6] * MAX_LINE_COUNT
    return Sample(
        torch.from_numpy(relief.quantise_maps()),
        torch.tensor(line_rows[:MAX_LINE_COUNT]),
        torch.tensor(windows),
        torch.tensor(labels),
        torch.tensor(positions),
    )


class SidewallDataset(IterableDataset[Sample]):
    def __init__(self, font_directory: Path) -> None:
        self.font_paths = sorted(font_directory.iterdir())

    def __iter__(self) -> Iterator[Sample]:
        cv2.setNumThreads(0)
        while True:
            yield generate_sample(self.font_paths)
