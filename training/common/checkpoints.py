"""Combines training runs that started from the same weights."""

from collections.abc import Sequence
from pathlib import Path

import torch
from torch import Tensor


def average_checkpoints(paths: Sequence[Path]) -> dict[str, Tensor]:
    states = [torch.load(path, map_location="cpu") for path in paths]
    return {
        name: torch.stack([state[name].float() for state in states]).mean(dim=0)
        for name in states[0]
    }
