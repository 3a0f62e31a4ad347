"""Trains the wheel network on a rendered dataset and the train split of a photo directory."""

import argparse
import math
import time
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from training.wheel.batches import Batch, BatchSampler
from training.wheel.network import CLASS_COUNT, FROZEN_STAGE_COUNT, WheelNetwork

# The backbone learns slowly so that it keeps the features it learnt from real photos.
BACKBONE_LEARNING_RATE = 7e-4
DECODER_LEARNING_RATE = 4e-3
DEFLECTION_LEARNING_RATE = 1e-3
WARMUP_STEP_COUNT = 15
LOG_INTERVAL_STEPS = 25


def compute_losses(logits: Tensor, deflection: Tensor, batch: Batch) -> dict[str, Tensor]:
    labelled_count = len(batch.masks)
    frames = functional.avg_pool2d(batch.frames, 2)
    masks = functional.avg_pool2d(batch.masks, 2)
    background = (1 - masks[:, :3].sum(1, keepdim=True)).clamp(0, 1)
    classes = torch.cat([masks[:, :3], background], 1)
    edge_strength = (masks - functional.avg_pool2d(masks, 5, 1, 2, count_include_pad=False)).abs()
    weights = frames[:labelled_count] * (1 + 8 * edge_strength.amax(1, keepdim=True))

    log_probabilities = logits[:, :CLASS_COUNT].log_softmax(1)
    class_loss = -(classes * log_probabilities[:labelled_count]).sum(1, keepdim=True)
    disc_loss = functional.binary_cross_entropy_with_logits(
        logits[:labelled_count, CLASS_COUNT:], masks[:, 3:], reduction="none"
    )
    rubber_loss = -log_probabilities[labelled_count:, 1:].logsumexp(1, keepdim=True)

    height_ratio, log_error = deflection[: len(batch.height_ratios)].unbind(1)
    # Laplace likelihood, parameterised by its standard deviation.
    residual = (height_ratio - batch.height_ratios).abs()
    deflection_loss = math.sqrt(2) * residual * (-log_error).exp() + log_error
    return {
        "classes": (weights * class_loss).mean(),
        "disc": (weights * disc_loss).mean(),
        "rubber": 0.02 * (frames[labelled_count:] * rubber_loss).mean(),
        "deflection": 0.04 * deflection_loss.mean(),
    }


def train_network(
    network: WheelNetwork, sampler: BatchSampler, wheel_count: int, duration_seconds: float
) -> None:
    backbone = [*network.stem.parameters(), *network.stages.parameters()]
    decoder = [*network.decoder.parameters(), *network.mask_head.parameters()]
    groups = (backbone, decoder, list(network.deflection_head.parameters()))
    optimiser = torch.optim.AdamW([{"params": group} for group in groups], fused=True)
    peak_rates = (BACKBONE_LEARNING_RATE, DECODER_LEARNING_RATE, DEFLECTION_LEARNING_RATE)

    network.train()
    for module in (network.stem, *network.stages[:FROZEN_STAGE_COUNT]):
        module.eval().requires_grad_(False)
    start_time = time.monotonic()
    step_count = 0
    while (progress := (time.monotonic() - start_time) / duration_seconds) < 1:
        step_count += 1
        schedule = min(step_count / WARMUP_STEP_COUNT, 1, 1.6 * (1 - progress))
        for group, peak_rate in zip(optimiser.param_groups, peak_rates, strict=True):
            group["lr"] = peak_rate * schedule

        batch = sampler.sample_batch(wheel_count)
        with torch.autocast("cuda", torch.bfloat16, enabled=batch.images.is_cuda):
            logits, deflection = network(batch.images.contiguous(memory_format=torch.channels_last))
        losses = compute_losses(logits.contiguous(), deflection, batch)
        optimiser.zero_grad()
        torch.autograd.backward(torch.stack(list(losses.values())).sum())
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimiser.step()
        if step_count % LOG_INTERVAL_STEPS == 1:
            summary = " ".join(f"{name}={loss.item():.4f}" for name, loss in losses.items())
            print(f"step={step_count} progress={progress:.2f} {summary}", flush=True)
    print(f"step_count={step_count}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_path", type=Path)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--duration-seconds", type=float, required=True)
    parser.add_argument("--wheels-per-batch", type=int, default=14)
    parser.add_argument("--initial-checkpoint", type=Path)
    arguments = parser.parse_args()

    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    sampler = BatchSampler(arguments.dataset_path, arguments.photo_directory, device)
    network = WheelNetwork().to(device)
    if arguments.initial_checkpoint:
        network.load_state_dict(torch.load(arguments.initial_checkpoint))
    torch.nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    train_network(network, sampler, arguments.wheels_per_batch, arguments.duration_seconds)
    torch.save(network.cpu().state_dict(), arguments.checkpoint_path)


if __name__ == "__main__":
    main()
