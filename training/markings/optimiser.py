"""Muon for convolution kernels; PyTorch's own takes only matrices and is slow on a CPU."""

import math

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
PRETRAINED_KERNEL_RATE_GAIN = 4
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)


def orthogonalise_matrix(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, kernel: Tensor, rate_scale: float) -> None:
        self.kernel = kernel
        self.rate_scale = rate_scale
        self.velocity = torch.zeros_like(kernel)

    @torch.no_grad()
    def apply_gradient(self, base_learning_rate: float) -> None:
        assert self.kernel.grad is not None
        learning_rate = base_learning_rate * self.rate_scale
        self.velocity.lerp_(self.kernel.grad, 1 - MOMENTUM)
        update = orthogonalise_matrix(self.kernel.grad.lerp(self.velocity, MOMENTUM).flatten(1))
        # Matches the root mean square of an AdamW update.
        step_size = 0.2 * learning_rate * math.sqrt(max(update.shape))
        self.kernel.mul_(1 - learning_rate * WEIGHT_DECAY)
        self.kernel.sub_(update.view_as(self.kernel), alpha=step_size)


class Optimiser:
    """Applies Muon to hidden kernels that mix channels, and Adam to all other parameters."""

    def __init__(self, network: torch.nn.Module) -> None:
        self.kernel_optimisers: list[Muon] = []
        groups: list[dict[str, object]] = []
        for name, tensor in network.named_parameters():
            is_pretrained = name.startswith("backbone.")
            # Pretrained layers have no normalisation, so their steps scale with their weights.
            rate_scale = tensor.abs().mean().item() if is_pretrained else 1
            if tensor.ndim == 4 and tensor.shape[1] > 1 and not name.startswith("projection."):
                rate_gain = PRETRAINED_KERNEL_RATE_GAIN if is_pretrained else 1
                self.kernel_optimisers.append(Muon(tensor, rate_gain * rate_scale))
            else:
                groups.append({"params": [tensor], "scale": rate_scale})
        self.adam = torch.optim.Adam(groups, betas=(0.9, 0.98), fused=True)

    def apply_gradients(self, learning_rate: float) -> None:
        for group in self.adam.param_groups:
            group["lr"] = learning_rate * group["scale"]
        self.adam.step()
        for kernel_optimiser in self.kernel_optimisers:
            kernel_optimiser.apply_gradient(learning_rate)
