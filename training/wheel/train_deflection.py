"""Trains the deflection network on a rendered dataset."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from training.wheel.deflection_batches import CropSampler
from training.wheel.deflection_network import AUXILIARY_STRIDE, DeflectionNetwork
from training.wheel.training_loop import parse_training_arguments, train_network

BATCH_SIZE = 32
LEARNING_RATE = 2.5e-3
MASK_LOSS_WEIGHT = 4


def compute_loss(network: DeflectionNetwork, sampler: CropSampler) -> Tensor:
    images, masks, expected_ratios = sampler.sample_batch(BATCH_SIZE)
    ratios, errors, mask_logits = network(images.contiguous(memory_format=torch.channels_last))
    # Laplace likelihood, parameterised by its standard deviation.
    deflection_loss: Tensor = (
        math.sqrt(2) * (ratios - expected_ratios).abs() / errors + errors.log()
    )
    coarse_masks = functional.avg_pool2d(masks, AUXILIARY_STRIDE)
    mask_loss = functional.binary_cross_entropy_with_logits(mask_logits, coarse_masks)
    return deflection_loss.mean() + MASK_LOSS_WEIGHT * mask_loss


def main() -> None:
    arguments = parse_training_arguments(__doc__)
    sampler = CropSampler(arguments.dataset_path, arguments.photo_directory)
    network = DeflectionNetwork()
    optimiser = torch.optim.AdamW(
        network.parameters(), LEARNING_RATE, weight_decay=0.05, fused=True
    )
    train_network(network, optimiser, lambda: compute_loss(network, sampler), arguments)


if __name__ == "__main__":
    main()
