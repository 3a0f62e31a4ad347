"""Muon for convolution kernels; PyTorch's own takes only matrices and is slow on a CPU."""

import math

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)


def orthogonalise_matrix(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, kernels: list[Tensor]) -> None:
        self.kernels = kernels
        self.velocities = [torch.zeros_like(kernel) for kernel in kernels]

    @torch.no_grad()
    def apply_gradients(self, learning_rate: float) -> None:
        for kernel, velocity in zip(self.kernels, self.velocities, strict=True):
            assert kernel.grad is not None
            velocity.lerp_(kernel.grad, 1 - MOMENTUM)
            update = orthogonalise_matrix(kernel.grad.lerp(velocity, MOMENTUM).flatten(1))
            # Matches the root mean square of an AdamW update.
            step_size = 0.2 * learning_rate * math.sqrt(max(update.shape))
            kernel.mul_(1 - learning_rate * WEIGHT_DECAY).sub_(
                update.view_as(kernel), alpha=step_size
            )


class Optimiser:
    """Applies Muon to new hidden kernels and Adam to all other parameters."""

    def __init__(self, network: torch.nn.Module) -> None:
        kernels: list[Tensor] = []
        groups: list[dict[str, object]] = []
        for name, tensor in network.named_parameters():
            if name.startswith("backbone."):
                # Pretrained layers have no normalisation, so their steps scale with their weights.
                groups.append({"params": [tensor], "scale": tensor.abs().mean().item()})
            elif tensor.ndim == 4 and tensor.shape[1] > 1 and not name.startswith("projection."):
                kernels.append(tensor)
            else:
                groups.append({"params": [tensor], "scale": 1})
        self.muon = Muon(kernels)
        self.adam = torch.optim.Adam(groups, betas=(0.9, 0.98), fused=True)

    def apply_gradients(self, learning_rate: float) -> None:
        for group in self.adam.param_groups:
            group["lr"] = learning_rate * group["scale"]
        self.adam.step()
        self.muon.apply_gradients(learning_rate)
