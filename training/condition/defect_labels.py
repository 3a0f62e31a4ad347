"""Derives per-cell labels from a photo's label and boxes."""

import numpy as np
from numpy.typing import NDArray

from training.condition.imaging import FloatImage
from training.condition.photos import Box, Photo

DEFECTS = ("worn", "cracked", "bulge")
CHANNELS = (*DEFECTS, "tyre", "sound_tread")
"""The order of the network's output channels."""

POSITIVE, NEGATIVE, UNLABELLED = 1, 0, -1

CellLabels = NDArray[np.int8]

# Worn tyres are often cracked and the reverse, but each photo is labelled for one defect only.
CO_OCCURRING_DEFECTS = {"worn", "cracked"}
# Boxes are loose, so cells this near one (as a fraction of the photo) are unlabelled.
BOX_MARGIN = 0.07


def get_defect(photo: Photo) -> str | None:
    label = "worn" if photo.label == "scrap" else photo.label
    return label if label in DEFECTS else None


def get_defect_boxes(photo: Photo) -> list[Box]:
    defect = get_defect(photo)
    if defect is None:
        return []
    boxes = [box for box in photo.boxes if box.label == defect]
    return boxes or [Box(defect, 0.1, 0.1, 0.9, 0.9)]


def find_cells_in_boxes(
    boxes: list[Box], x: FloatImage, y: FloatImage, margin: float = 0
) -> NDArray[np.bool_]:
    is_inside = np.zeros(x.shape, np.bool_)
    for box in boxes:
        is_in_columns = (x >= box.left - margin) & (x <= box.right + margin)
        is_inside |= is_in_columns & (y >= box.top - margin) & (y <= box.bottom + margin)
    return is_inside


def label_defect_cells(photo: Photo, x: FloatImage, y: FloatImage) -> CellLabels:
    """Labels the cells at (`x`, `y`), in fractions of the photo, for each of `DEFECTS`."""
    labels = np.full((len(DEFECTS), *x.shape), NEGATIVE, np.int8)
    defect = get_defect(photo)
    sound_boxes = [box for box in photo.boxes if box.label == "sound"]
    is_sound = find_cells_in_boxes(sound_boxes, x, y)
    if defect is None:
        if sound_boxes:
            labels[:, ~is_sound] = UNLABELLED
        return labels

    if defect in CO_OCCURRING_DEFECTS:
        (other_defect,) = CO_OCCURRING_DEFECTS - {defect}
        labels[DEFECTS.index(other_defect)] = UNLABELLED

    bulge_boxes = [box for box in photo.boxes if box.label == "bulge"]
    labels[DEFECTS.index("bulge"), find_cells_in_boxes(bulge_boxes, x, y, BOX_MARGIN)] = UNLABELLED

    boxes = get_defect_boxes(photo)
    channel = labels[DEFECTS.index(defect)]
    are_boxes_exhaustive = bool(photo.boxes) and defect != "cracked"
    margin = BOX_MARGIN if are_boxes_exhaustive else 1
    channel[find_cells_in_boxes(boxes, x, y, margin) & ~is_sound] = UNLABELLED
    channel[find_cells_in_boxes(boxes, x, y)] = POSITIVE
    return labels


def label_cells(photo: Photo, x: FloatImage, y: FloatImage) -> CellLabels:
    """Returns one label map for each of `CHANNELS`."""
    tyre_labels = np.full(x.shape, NEGATIVE, np.int8)
    if photo.view != "other":
        tyre_boxes = list(photo.boxes) or [Box("tyre", 0.2, 0.2, 0.8, 0.8)]
        tyre_labels[:] = np.where(find_cells_in_boxes(tyre_boxes, x, y), POSITIVE, UNLABELLED)
    defect_labels = label_defect_cells(photo, x, y)
    if photo.view == "tread" and photo.label == "sound":
        tread_labels = tyre_labels
    else:
        is_worn = defect_labels[DEFECTS.index("worn")] == POSITIVE
        tread_labels = np.where(is_worn | (tyre_labels == NEGATIVE), NEGATIVE, UNLABELLED)
    return np.array([*defect_labels, tyre_labels, tread_labels], np.int8)
