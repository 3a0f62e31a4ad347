"""Stores the frozen backbone's features of augmented crops, so that each is computed only once."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from numpy.typing import NDArray
from torch import Tensor

from training.condition.crop_configs import CropConfig

LEVELS_PER_UNIT = 2
NO_FOLD = -1

ByteArray = NDArray[np.int8]


class CachedCrops(NamedTuple):
    # Features are (crop, height, width, channel).
    middle_features: ByteArray
    late_features: ByteArray
    labels: ByteArray
    fold_indices: ByteArray


class FeatureBatch(NamedTuple):
    middle_features: Tensor
    late_features: Tensor
    labels: Tensor


def encode_features(features: NDArray[np.float32]) -> ByteArray:
    levels = np.rint(features.transpose(0, 2, 3, 1) * LEVELS_PER_UNIT)
    return np.ascontiguousarray(np.clip(levels, -127, 127), np.int8)


def decode_features(levels: ByteArray) -> Tensor:
    return torch.from_numpy(levels).permute(0, 3, 1, 2) / LEVELS_PER_UNIT


def list_cache_paths(directory: Path, config: CropConfig) -> list[Path]:
    return [directory / f"{config.name}-{field}.npy" for field in CachedCrops._fields]


def save_crops(directory: Path, config: CropConfig, crops: CachedCrops) -> None:
    for path, values in zip(list_cache_paths(directory, config), crops, strict=True):
        np.save(path, values)


def generate_batches(
    directory: Path, config: CropConfig, held_out_fold: int, rng: Generator
) -> Iterator[FeatureBatch]:
    paths = list_cache_paths(directory, config)
    crops = CachedCrops(*(np.load(path, mmap_mode="r") for path in paths))
    training_indices = np.flatnonzero(crops.fold_indices != held_out_fold)
    batch_count = len(training_indices) // config.batch_size
    while True:
        for indices in np.array_split(rng.permutation(training_indices), batch_count):
            yield FeatureBatch(
                decode_features(crops.middle_features[indices]),
                decode_features(crops.late_features[indices]),
                torch.from_numpy(crops.labels[indices]),
            )
