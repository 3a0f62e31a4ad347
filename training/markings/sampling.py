"""Scalar random distributions."""

import math
import random


def sample_boolean(probability: float) -> bool:
    return random.random() < probability


def sample_log_uniform(low: float, high: float) -> float:
    return math.exp(random.uniform(math.log(low), math.log(high)))


def sample_string(symbols: str, min_length: int, max_length: int) -> str:
    return "".join(random.choices(symbols, k=random.randint(min_length, max_length)))
