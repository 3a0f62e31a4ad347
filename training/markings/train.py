"""Trains the text detector or the recogniser for a fixed duration. Start it with torchrun."""

import argparse
from collections.abc import Iterator
from pathlib import Path

import torch
from torch import Tensor, distributed, nn
from torch.nn.parallel import DistributedDataParallel
from torch.utils.data import DataLoader

from training.common.schedule import generate_rate_factors
from training.markings.batches import BatchRenderer
from training.markings.dataset import Sample, SidewallDataset
from training.markings.detector_loss import compute_detector_loss
from training.markings.networks import build_network
from training.markings.optimiser import Optimiser
from training.markings.recogniser_loss import compute_recogniser_loss

LOG_INTERVAL_STEPS = 100


def compute_recogniser_batch_loss(
    network: nn.Module, renderer: BatchRenderer, samples: Sample
) -> Tensor:
    crops, labels = renderer.render_crops(samples)
    return compute_recogniser_loss(network(crops), labels, samples.positions.flatten(0, 1))


def compute_detector_batch_loss(
    network: nn.Module, renderer: BatchRenderer, samples: Sample
) -> Tensor:
    photos, targets = renderer.render_photos(samples)
    return compute_detector_loss(network(photos), targets)


BATCH_LOSSES = {
    "detector": compute_detector_batch_loss,
    "recogniser": compute_recogniser_batch_loss,
}


def generate_shared_rate_factors(duration_seconds: float) -> Iterator[float]:
    """Gives every process the factors of rank 0, so that all apply the same updates."""
    rate_factors = generate_rate_factors(duration_seconds)
    while True:
        rate_factor = torch.tensor(float(next(rate_factors, 0)))
        distributed.broadcast(rate_factor, src=0)
        if rate_factor == 0:
            return
        yield rate_factor.item()


def save_checkpoint(network: nn.Module, checkpoint_path: Path) -> None:
    if distributed.get_rank() == 0:
        torch.save(network.state_dict(), checkpoint_path)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=BATCH_LOSSES)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--initial-checkpoint", type=Path)
    parser.add_argument("--duration-seconds", type=float, default=600)
    parser.add_argument("--learning-rate", type=float, default=3e-3)
    parser.add_argument("--batch-size", type=int, default=3, help="canvases per process")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    distributed.init_process_group("gloo")
    torch.set_flush_denormal(True)
    network = build_network(arguments.network, arguments.data_directory)
    if arguments.initial_checkpoint:
        network.load_state_dict(torch.load(arguments.initial_checkpoint))
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    parallel_network = DistributedDataParallel(network)
    optimiser = Optimiser(network)
    renderer = BatchRenderer(arguments.data_directory)
    dataset = SidewallDataset(arguments.data_directory / "fonts")
    batches = iter(DataLoader(dataset, arguments.batch_size))
    rate_factors = generate_shared_rate_factors(arguments.duration_seconds)
    losses: list[Tensor] = []

    for step, rate_factor in enumerate(rate_factors, start=1):
        loss = BATCH_LOSSES[arguments.network](parallel_network, renderer, next(batches))
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), 2)
        optimiser.apply_gradients(arguments.learning_rate * rate_factor)
        losses.append(loss.detach())
        if step % LOG_INTERVAL_STEPS == 0:
            print(f"step={step} loss={torch.stack(losses).mean():.3f}", flush=True)
            losses.clear()
            save_checkpoint(network, arguments.checkpoint_path)
    save_checkpoint(network, arguments.checkpoint_path)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
