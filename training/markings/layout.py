"""Lays out a random sidewall band: rows of lettering between ornaments."""

import random
from dataclasses import dataclass, replace
from pathlib import Path

from training.markings import ornaments
from training.markings.config import CANVAS_HEIGHT_PX, CANVAS_WIDTH_PX
from training.markings.relief import Relief, sample_letter_moulding
from training.markings.sampling import sample_boolean, sample_log_uniform
from training.markings.texts import TEXT_SAMPLERS, TextKind
from training.markings.typesetting import EMBLEM, sample_typeface, scale_text_mask, typeset_text
from training.markings.wordmarks import typeset_wordmark


@dataclass(frozen=True)
class Character:
    symbol: str
    left: float
    right: float


@dataclass(frozen=True)
class TextLine:
    """A line in canvas pixels. `pitch` is the mean advance of its characters."""

    kind: TextKind
    characters: list[Character]
    centre_y: float
    cap_height: float
    pitch: float

    @property
    def left(self) -> float:
        return self.characters[0].left

    @property
    def right(self) -> float:
        return self.characters[-1].right


def sample_text_kind(cap_height: float) -> TextKind:
    kinds: list[TextKind] = ["brand", "word", "size", "tin", "decoy", "random"]
    if cap_height > 48:
        return random.choices(kinds, [34, 20, 26, 9, 5, 6])[0]
    if cap_height > 27:
        return random.choices(kinds, [12, 10, 36, 20, 14, 8])[0]
    return random.choices(kinds, [5, 5, 22, 32, 28, 8])[0]


def get_plate_probability(kind: TextKind, segment_index: int, segment_count: int) -> float:
    if kind == "tin" and segment_index > 0:
        return 0.6 if segment_index == segment_count - 1 else 0.12
    return 0.06 if kind in ("decoy", "random") or segment_index > 0 else 0


def add_text_line(
    relief: Relief, font_paths: list[Path], left: int, centre_y: int, cap_height: float
) -> tuple[TextLine, int]:
    """Moulds a random line. Returns it and the x coordinate at which free space resumes."""
    kind = sample_text_kind(cap_height) if cap_height > 13 else "decoy"
    is_wordmark = kind in ("brand", "word") and cap_height > 27
    is_bold = cap_height > 30 and sample_boolean(0.55 if kind == "size" else 0.2)
    typeface = sample_typeface(font_paths, is_wordmark or is_bold)
    # Condensed lettering is illegible at the smallest heights.
    typeface = replace(typeface, stretch=max(typeface.stretch, min(1.1, 20 / cap_height)))
    moulding = sample_letter_moulding(cap_height)
    segments = TEXT_SAMPLERS[kind]()
    characters: list[Character] = []
    text_width = 0.0
    segment_height = cap_height

    for index, segment in enumerate(segments):
        if index > 0:
            gap = round(cap_height * sample_log_uniform(0.15, 2.4 if kind == "tin" else 1.5))
            characters.append(Character(" ", left, left + gap))
            left += gap
            if sample_boolean(0.3 if kind == "tin" else 0.12):
                stretch = typeface.stretch * random.uniform(0.8, 1.1)
                typeface = replace(sample_typeface(font_paths, False), stretch=stretch)
                segment_height = cap_height * random.uniform(0.72, 1.12)
                moulding = sample_letter_moulding(segment_height)
        typeset = typeset_wordmark if is_wordmark and index == 0 else typeset_text
        mask = scale_text_mask(typeset(segment, typeface), typeface, segment_height)
        has_plate = sample_boolean(get_plate_probability(kind, index, len(segments)))
        plate_margin = round(segment_height * sample_log_uniform(0.22, 1.3)) if has_plate else 0
        ink_left, ink_right = round(mask.spans[0][0]), round(mask.spans[-1][1])
        origin = left + plate_margin - ink_left
        right = origin + ink_right + plate_margin

        segment_characters = [
            Character(symbol.upper(), origin + start, origin + end)
            for symbol, (start, end) in zip(mask.text, mask.spans, strict=True)
            if symbol != EMBLEM
        ]
        if has_plate:
            plate_height = round(segment_height * random.uniform(1.3, 2))
            ornaments.add_plate(relief, left, right, centre_y, plate_height)
            segment_characters.insert(0, Character("<", left, left + plate_margin / 2))
            segment_characters.append(Character(">", right - plate_margin / 2, right))
        relief.mould_shape(mask.coverage, origin, centre_y - len(mask.coverage) // 2, moulding)
        characters += segment_characters
        text_width += ink_right - ink_left + 0.15 * segment_height
        left = right + round(segment_height * typeface.stretch * (0.15 + typeface.tracking_px / 48))

    pitch = text_width / sum(map(len, segments))
    return TextLine(kind, characters, centre_y, cap_height, max(pitch, 0.35 * cap_height)), left


def add_text_row(
    relief: Relief, font_paths: list[Path], centre_y: int, row_cap_height: float
) -> list[TextLine]:
    lines: list[TextLine] = []
    left = random.randint(-30, 220)
    while left < CANVAS_WIDTH_PX - 3 * row_cap_height:
        stack_count = random.choices([1, 2, 3], [82, 12, 6] if lines else [94, 4, 2])[0]
        cap_height = row_cap_height * (random.uniform(0.7, 1) if lines else 1)
        if stack_count > 1:
            cap_height = max(7, min(26, row_cap_height / stack_count))
        leading = cap_height * random.uniform(1.25, 1.6)
        block_right = left
        for index in range(stack_count):
            line_y = round(centre_y + (index - (stack_count - 1) / 2) * leading)
            line, right = add_text_line(relief, font_paths, left, line_y, cap_height)
            lines.append(line)
            block_right = max(block_right, right)
        left = block_right + round(row_cap_height * sample_log_uniform(1.5, 14))
    return lines


def generate_sidewall(font_paths: list[Path]) -> tuple[Relief, list[TextLine]]:
    relief = Relief()
    lines: list[TextLine] = []
    top = random.randint(0, 24)
    while (free_height := CANVAS_HEIGHT_PX - top) > 28:
        cap_height = min(sample_log_uniform(18, 112), free_height / 1.3)
        row_height = min(
            round(cap_height * random.uniform(1.25, 1.7) + random.uniform(0, 24)), free_height
        )
        if sample_boolean(0.4 if cap_height > 36 else 0.12):
            ornaments.add_hatched_panel(relief, top, row_height)
        if lines and sample_boolean(0.1):
            ornaments.add_repeated_motif(relief, top, row_height)
        elif lines and sample_boolean(0.08):
            ornaments.add_knurled_band(relief, top, round(cap_height))
        elif not lines or sample_boolean(0.92):
            lines += add_text_row(relief, font_paths, top + row_height // 2, cap_height)
        if sample_boolean(0.08):
            ornaments.add_rib(relief, top + random.randrange(row_height))
        top += row_height
        for _ in range(random.choice([0, 0, 1, 1, 2])):
            ornaments.add_rib(relief, top)
            top += random.randint(3, 10)
    ornaments.add_blemishes(relief)
    return relief, lines
