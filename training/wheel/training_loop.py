"""The command line and the time-limited optimisation loop that both wheel networks share."""

import argparse
import time
from collections.abc import Callable
from pathlib import Path

import torch
from torch import Tensor, nn

from training.common.schedule import compute_rate_factor

WARMUP_STEP_COUNT = 15
DECAY_FRACTION = 0.625
LOG_INTERVAL_STEPS = 50


def parse_training_arguments(description: str | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("dataset_path", type=Path)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--duration-seconds", type=float, required=True)
    parser.add_argument("--initial-checkpoint", type=Path)
    return parser.parse_args()


def train_network(
    network: nn.Module,
    optimiser: torch.optim.Optimizer,
    compute_batch_loss: Callable[[], Tensor],
    arguments: argparse.Namespace,
) -> None:
    """Trains for `arguments.duration_seconds`, ending at a learning rate of zero, then saves."""
    if arguments.initial_checkpoint:
        network.load_state_dict(torch.load(arguments.initial_checkpoint))
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    peak_rates = [group["lr"] for group in optimiser.param_groups]

    losses: list[float] = []
    start_time = time.monotonic()
    while (progress := (time.monotonic() - start_time) / arguments.duration_seconds) < 1:
        schedule = compute_rate_factor(
            len(losses) + 1, 1 - progress, WARMUP_STEP_COUNT, DECAY_FRACTION
        )
        for group, peak_rate in zip(optimiser.param_groups, peak_rates, strict=True):
            group["lr"] = peak_rate * schedule

        loss = compute_batch_loss()
        optimiser.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimiser.step()
        losses.append(loss.item())
        if len(losses) % LOG_INTERVAL_STEPS == 0:
            mean_loss = sum(losses[-LOG_INTERVAL_STEPS:]) / LOG_INTERVAL_STEPS
            print(f"step={len(losses)} progress={progress:.2f} loss={mean_loss:.4f}", flush=True)

    torch.save(network.state_dict(), arguments.checkpoint_path)
    print(f"step_count={len(losses)}")
