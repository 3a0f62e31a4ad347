"""Trains the text detector or the recogniser for a fixed duration."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.utils.data import DataLoader

from training.common.checkpoints import average_checkpoints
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
    with torch.autocast("cuda", torch.bfloat16, enabled=crops.is_cuda):
        logits = network(crops)
    return compute_recogniser_loss(logits, labels, samples.positions.flatten(0, 1))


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


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=BATCH_LOSSES)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--initial-checkpoints", type=Path, nargs="+", help="averaged")
    parser.add_argument("--duration-seconds", type=float, default=600)
    parser.add_argument("--learning-rate", type=float, default=3e-3)
    parser.add_argument("--batch-size", type=int, default=3)
    parser.add_argument("--worker-count", type=int, default=0)
    parser.add_argument("--device", type=torch.device, default="cpu")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    device: torch.device = arguments.device
    torch.set_flush_denormal(True)
    network = build_network(arguments.network, arguments.data_directory)
    if arguments.initial_checkpoints:
        network.load_state_dict(average_checkpoints(arguments.initial_checkpoints))
    nn.utils.convert_conv2d_weight_memory_format(network.to(device), torch.channels_last)
    optimiser = Optimiser(network)
    renderer = BatchRenderer(arguments.data_directory, device)
    dataset = SidewallDataset(arguments.data_directory / "fonts")
    batches = iter(DataLoader(dataset, arguments.batch_size, num_workers=arguments.worker_count))
    losses: list[Tensor] = []

    for step, rate_factor in enumerate(generate_rate_factors(arguments.duration_seconds), start=1):
        samples = Sample(*(tensor.to(device) for tensor in next(batches)))
        loss = BATCH_LOSSES[arguments.network](network, renderer, samples)
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), 2)
        optimiser.apply_gradients(arguments.learning_rate * rate_factor)
        losses.append(loss.detach())
        if step % LOG_INTERVAL_STEPS == 0:
            print(f"step={step} loss={torch.stack(losses).mean():.3f}", flush=True)
            losses.clear()
    torch.save(network.state_dict(), arguments.checkpoint_path)


if __name__ == "__main__":
    main()
