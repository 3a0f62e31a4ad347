"""A learning rate schedule: a warm-up, a plateau, then a linear decay to zero."""

import time
from collections.abc import Iterator
from itertools import count

WARMUP_STEPS = 40
DECAY_FRACTION = 0.7


def compute_rate_factor(
    step: int,
    remaining_fraction: float,
    warmup_steps: int = WARMUP_STEPS,
    decay_fraction: float = DECAY_FRACTION,
) -> float:
    return min(1, step / warmup_steps, remaining_fraction / decay_fraction)


def generate_rate_factors(duration_seconds: float) -> Iterator[float]:
    """Yields a factor for each step, until `duration_seconds` have passed."""
    end_time = time.monotonic() + duration_seconds
    for step in count(1):
        remaining_fraction = (end_time - time.monotonic()) / duration_seconds
        if remaining_fraction <= 0:
            return
        yield compute_rate_factor(step, remaining_fraction)
