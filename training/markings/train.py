"""Trains the text detector or the recogniser on rendered sidewalls, for a fixed duration."""

import argparse
import time
from pathlib import Path
from statistics import fmean

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel
from torch.utils.data import DataLoader

from training.markings.batches import BatchRenderer
from training.markings.config import ALPHABET
from training.markings.dataset import Sample, SidewallDataset
from training.markings.detector_loss import compute_detector_loss
from training.markings.networks import build_network
from training.markings.optimiser import Optimiser

SPACE_CLASS = ALPHABET.index(" ") + 1
CENTRE_LOSS_WEIGHT = 0.25
WARMUP_STEPS = 40
DECAY_FRACTION = 0.6
AVERAGE_DECAY = 0.985
LOG_INTERVAL_STEPS = 50


def compute_recogniser_batch_loss(
    network: nn.Module, renderer: BatchRenderer, samples: Sample
) -> Tensor:
    crops, labels = renderer.render_crops(samples)
    with torch.autocast("cuda", torch.bfloat16, enabled=crops.is_cuda):
        logits = network(crops)
    log_probabilities = logits.float().log_softmax(2).transpose(0, 1)
    frame_counts = torch.full((len(labels),), len(log_probabilities))
    label_lengths = labels.count_nonzero(1)
    loss = functional.ctc_loss(
        log_probabilities, labels, frame_counts, label_lengths, reduction="none", zero_infinity=True
    )
    # Supervising the frame at each character's centre avoids CTC's slow search for an alignment.
    positions = (samples.positions.flatten(0, 1) + 0.5) * len(log_probabilities)
    centre_frames = positions.long().clamp(max=len(log_probabilities) - 1)
    crop_indices = torch.arange(len(labels), device=labels.device)[:, None]
    centre_loss = -log_probabilities[centre_frames, crop_indices, labels] * (labels > SPACE_CLASS)
    crop_losses = (loss + CENTRE_LOSS_WEIGHT * centre_loss.sum(1)) / label_lengths.clamp(min=6)
    # The logarithm limits the gradient of illegible crops, which is mostly noise.
    return torch.log1p(crop_losses).mean()


def compute_detector_batch_loss(
    network: nn.Module, renderer: BatchRenderer, samples: Sample
) -> Tensor:
    photos, targets = renderer.render_photos(samples)
    with torch.autocast("cuda", torch.bfloat16, enabled=photos.is_cuda):
        outputs = network(photos)
    return compute_detector_loss(outputs.float(), targets)


BATCH_LOSSES = {
    "detector": compute_detector_batch_loss,
    "recogniser": compute_recogniser_batch_loss,
}


def update_moving_average(average: Tensor, current: Tensor, _count: Tensor | int) -> Tensor:
    return average + (1 - AVERAGE_DECAY) * (current - average)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=BATCH_LOSSES)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--initial-checkpoint", type=Path)
    parser.add_argument("--duration-seconds", type=float, default=600)
    parser.add_argument("--learning-rate", type=float, default=2.5e-3)
    parser.add_argument("--batch-size", type=int, default=3)
    parser.add_argument("--worker-count", type=int, default=0)
    parser.add_argument("--device", type=torch.device, default="cpu")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    start_time = time.monotonic()
    torch.set_flush_denormal(True)
    network = build_network(arguments.network, arguments.data_directory)
    if arguments.initial_checkpoint:
        network.load_state_dict(torch.load(arguments.initial_checkpoint, map_location="cpu"))
    nn.utils.convert_conv2d_weight_memory_format(network.to(arguments.device), torch.channels_last)
    optimiser = Optimiser(network)
    renderer = BatchRenderer(arguments.data_directory, arguments.device)
    dataset = SidewallDataset(arguments.data_directory / "fonts")
    loader = DataLoader(dataset, arguments.batch_size, num_workers=arguments.worker_count)
    averaged = AveragedModel(network, avg_fn=update_moving_average, use_buffers=True)
    losses: list[float] = []

    for step, batch in enumerate(loader, start=1):
        elapsed_seconds = time.monotonic() - start_time
        remaining_fraction = max(0, 1 - elapsed_seconds / arguments.duration_seconds)
        schedule = min(1, step / WARMUP_STEPS, remaining_fraction / DECAY_FRACTION)
        samples = Sample(*(tensor.to(arguments.device) for tensor in batch))
        loss = BATCH_LOSSES[arguments.network](network, renderer, samples)
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), 2)
        optimiser.apply_gradients(arguments.learning_rate * schedule)
        averaged.update_parameters(network)
        losses.append(loss.item())

        if step % LOG_INTERVAL_STEPS == 0 or remaining_fraction == 0:
            mean_loss = fmean(losses[-LOG_INTERVAL_STEPS:])
            print(f"step={step} seconds={elapsed_seconds:.0f} loss={mean_loss:.3f}", flush=True)
            torch.save(averaged.module.state_dict(), arguments.checkpoint_path)
        if remaining_fraction == 0:
            break


if __name__ == "__main__":
    main()
