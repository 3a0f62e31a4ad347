"""Typesets brand names with the devices of logos: emblems, large initials, rules and ligatures."""

import random

import cv2

from training.markings.sampling import sample_boolean
from training.markings.typesetting import (
    EMBLEM,
    GLYPH_BASELINE_PX,
    GLYPH_TOP_PX,
    TextMask,
    Typeface,
    fit_glyph,
    join_glyphs,
    rasterise_glyph,
    select_glyph,
)


def typeset_extended_initial(text: str, typeface: Typeface) -> TextMask:
    """Draws an initial P whose bowl extends over the following letters."""
    bowl_top = random.randint(4, 18)
    bowl_bottom = bowl_top + random.randint(10, 15)
    thickness = random.randint(4, 8)
    letter_top = bowl_bottom + thickness // 2 + random.randint(1, 4)
    glyphs = [
        fit_glyph(rasterise_glyph(typeface.font_path, character), letter_top, GLYPH_BASELINE_PX)
        for character in "I" + text[1:]
    ]
    mask = join_glyphs(text, glyphs, [random.randint(2, 5) + typeface.dilation_px] * len(text))
    stem_left, stem_right = map(int, mask.spans[0])
    bowl_right = int(mask.spans[random.choice([-3, -2, -2])][1])
    radius = (bowl_bottom - bowl_top) // 2
    mask.coverage[bowl_top:GLYPH_BASELINE_PX, stem_left:stem_right] = 255
    for row in (bowl_top, bowl_bottom):
        cv2.line(mask.coverage, (stem_left + 3, row), (bowl_right, row), 255, thickness)
    centre = (bowl_right, bowl_top + radius)
    cv2.ellipse(mask.coverage, centre, (radius, radius), 0, -90, 90, 255, thickness)
    return mask


def typeset_nested_initial(text: str, typeface: Typeface) -> TextMask:
    """Draws an enlarged initial C that encloses the second letter."""
    glyphs = [select_glyph(character, typeface) for character in text]
    glyphs[0] = fit_glyph(glyphs[0], GLYPH_TOP_PX + 2, GLYPH_BASELINE_PX + random.randint(4, 10))
    gaps_px = [random.randint(1, 4) + typeface.dilation_px] * len(text)
    gaps_px[0] = -round(glyphs[0].shape[1] * random.uniform(0.35, 0.65))
    return join_glyphs(text, glyphs, gaps_px)


def typeset_wordmark(text: str, typeface: Typeface) -> TextMask:
    if text.upper() == "PIRELLI" and sample_boolean(0.8):
        return typeset_extended_initial("PIRELLI", typeface)
    if text.upper() == "CONTINENTAL" and sample_boolean(0.7):
        return typeset_nested_initial("Continental" + EMBLEM, typeface)
    if text.upper() == "GOODYEAR" and sample_boolean(0.8):
        text = f"GOOD{EMBLEM}YEAR"
    elif sample_boolean(0.25):
        text = random.choice([EMBLEM + text, EMBLEM + text, text + EMBLEM])

    glyphs = [select_glyph(character, typeface) for character in text]
    if text[0] != EMBLEM and sample_boolean(0.15):
        top, bottom = GLYPH_TOP_PX - random.randint(0, 14), GLYPH_BASELINE_PX + random.randint(0, 8)
        glyphs[0] = fit_glyph(glyphs[0], top, bottom)
        if sample_boolean(0.4):
            cv2.line(glyphs[0], (0, bottom), (glyphs[0].shape[1], top), 0, random.randint(2, 6))
    mask = join_glyphs(text, glyphs, [typeface.tracking_px + typeface.dilation_px] * len(text))
    if sample_boolean(0.12):
        rule_top = random.choice([GLYPH_BASELINE_PX + random.randint(0, 8), GLYPH_TOP_PX - 9])
        mask.coverage[rule_top : rule_top + random.randint(3, 7), 6:-6] = 255
    if sample_boolean(0.08):
        slit_top = random.randint(GLYPH_TOP_PX + 8, GLYPH_BASELINE_PX - 12)
        mask.coverage[slit_top : slit_top + typeface.dilation_px + random.randint(2, 4)] = 0
    return mask
