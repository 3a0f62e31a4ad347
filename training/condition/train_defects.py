"""Trains one head of the defect network on cached features."""

import argparse
from collections.abc import Iterator, Sequence
from pathlib import Path
from statistics import fmean

import numpy as np
import torch
from torch import Tensor, nn

from training.common.schedule import compute_rate_factor
from training.condition.crop_configs import CROP_CONFIGS
from training.condition.defect_loss import compute_defect_loss
from training.condition.defect_network import DefectHead
from training.condition.feature_cache import FeatureBatch, generate_batches
from training.condition.photos import FOLD_COUNT

LEARNING_RATE = 4e-3
LOG_INTERVAL_STEPS = 200


def compute_loss(head: DefectHead, batches: Sequence[FeatureBatch]) -> Tensor:
    total_loss = torch.zeros(())
    for middle_features, late_features, labels in batches:
        logits = head(middle_features, late_features)
        total_loss += compute_defect_loss(logits, labels) * len(labels)
    return total_loss / sum(len(batch.labels) for batch in batches)


def train_head(
    head: DefectHead, streams: Sequence[Iterator[FeatureBatch]], step_count: int
) -> None:
    optimiser = torch.optim.AdamW(head.parameters(), betas=(0.9, 0.99), weight_decay=0.1)
    losses: list[float] = []
    for step in range(1, step_count + 1):
        loss = compute_loss(head, [next(stream) for stream in streams])
        optimiser.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(head.parameters(), 2)
        rate_factor = compute_rate_factor(step, 1 - step / step_count)
        optimiser.param_groups[0]["lr"] = LEARNING_RATE * rate_factor
        optimiser.step()
        losses.append(loss.item())
        if step % LOG_INTERVAL_STEPS == 0:
            print(f"step={step} loss={fmean(losses[-LOG_INTERVAL_STEPS:]):.3f}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cache_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--held-out-fold", type=int, choices=range(FOLD_COUNT), required=True)
    parser.add_argument("--steps", type=int, default=4000)
    arguments = parser.parse_args()

    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.held_out_fold)
    rng = np.random.default_rng(arguments.held_out_fold)
    streams = [
        generate_batches(arguments.cache_directory, config, arguments.held_out_fold, rng)
        for config in CROP_CONFIGS
    ]
    head = DefectHead().train()
    train_head(head, streams, arguments.steps)
    torch.save(head.state_dict(), arguments.output_path)


if __name__ == "__main__":
    main()
