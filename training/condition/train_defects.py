"""Fine-tunes the defect network and saves its weights."""

import argparse
from pathlib import Path

import cv2
import torch
from torch import nn
from torch.utils.data import DataLoader

from training.condition.defect_dataset import DefectDataset
from training.condition.defect_labels import CellLabels
from training.condition.defect_loss import compute_defect_loss
from training.condition.defect_network import DefectNetwork
from training.condition.photos import FOLD_COUNT, Pixels, read_training_photos

BATCH_SIZE = 12
HEAD_LEARNING_RATE = 1.2e-3
LOG_INTERVAL_STEPS = 50

SOURCE_WEIGHTS: dict[str, float] = {
    "siegel": 26,
    "pathmanaban": 17,
    "roboflow-bulge": 14,
    "roboflow-worn": 8,
    "treadscan": 4,
    "clothing": 2.5,
    "grocery": 1,
    "evans-textures": 2,
    "synthetic-bulge": 2,
    "synthetic-crack": 3,
    "synthetic-tread": 3,
    "synthetic-negative": 4,
    "rendered-tread": 11,
    "rendered-sidewall": 5,
    "rendered-wheel": 3,
    "rendered-other": 1.5,
}
"""Relative share of the training crops by source."""


def create_optimiser(network: DefectNetwork, learning_rate: float) -> torch.optim.AdamW:
    backbone = nn.ModuleList([network.middle_stages, network.late_stage])
    head = nn.ModuleList([network.middle_projection, network.late_projection, network.head])
    parameter_groups = [
        {"params": backbone.parameters(), "lr": learning_rate},
        {"params": head.parameters(), "lr": HEAD_LEARNING_RATE},
    ]
    return torch.optim.AdamW(parameter_groups, betas=(0.9, 0.99), fused=True)


def train_network(
    network: DefectNetwork, loader: DataLoader[tuple[Pixels, CellLabels]], learning_rate: float
) -> None:
    device = "cuda" if torch.cuda.is_available() else "cpu"
    network.to(device).train().early_stages.eval()
    optimiser = create_optimiser(network, learning_rate)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimiser,
        max_lr=[group["lr"] for group in optimiser.param_groups],
        total_steps=len(loader),
        pct_start=0.02,
        anneal_strategy="linear",
    )
    mean_loss = 0.0
    for step, (crops, labels) in enumerate(loader, start=1):
        loss = compute_defect_loss(network(crops.to(device)), labels.to(device))
        optimiser.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), 2)
        optimiser.step()
        schedule.step()
        mean_loss += loss.item() / LOG_INTERVAL_STEPS
        if step % LOG_INTERVAL_STEPS == 0:
            print(f"step {step}: loss {mean_loss:.3f}")
            mean_loss = 0


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directories", type=Path, nargs="+")
    parser.add_argument("--output", type=Path, default=Path("training/work/defects.pt"))
    parser.add_argument("--steps", type=int, default=1300)
    parser.add_argument("--initial-weights", type=Path, nargs="+", help="averaged if several")
    parser.add_argument("--learning-rate", type=float, default=5e-5)
    parser.add_argument("--held-out-fold", type=int, choices=range(FOLD_COUNT))
    parser.add_argument("--workers", type=int, default=0)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    cv2.setNumThreads(0)
    torch.set_flush_denormal(True)
    # Every run starts from the same head, so that the runs' weights can be averaged.
    torch.manual_seed(0)
    network = DefectNetwork()
    if arguments.initial_weights:
        network.load_mean_weights(arguments.initial_weights)
    photos = [
        photo
        for directory in arguments.photo_directories
        for photo in read_training_photos(directory)
        if photo.fold_index != arguments.held_out_fold
    ]
    crop_count = arguments.steps * BATCH_SIZE
    dataset = DefectDataset(photos, SOURCE_WEIGHTS, crop_count, arguments.seed)
    loader = DataLoader(dataset, BATCH_SIZE, num_workers=arguments.workers)
    train_network(network, loader, arguments.learning_rate)
    arguments.output.parent.mkdir(parents=True, exist_ok=True)
    torch.save(network.cpu().state_dict(), arguments.output)


if __name__ == "__main__":
    main()
