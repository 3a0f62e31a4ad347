"""A fully convolutional network that maps a greyscale photo to a logit map per channel."""

from collections.abc import Sequence
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils import parametrize

from training.common.backbone import LITE2, load_pretrained_backbone
from training.condition.defect_labels import CHANNELS

OUTPUT_STRIDE_PX = 16
HEAD_CHANNELS = 64
# The backbone's features have a standard deviation of about 10.
FEATURE_GAIN = 0.1


class ExposureNormalisation(nn.Module):
    """Divides by the local brightness, so that dim light and shade barely change the input."""

    def forward(self, pixels: Tensor) -> Tensor:
        luma = pixels.float()
        block_means = functional.avg_pool2d(luma, 32)
        local_means = functional.avg_pool2d(block_means, 5, 1, 2, count_include_pad=False)
        brightness = functional.interpolate(local_means, scale_factor=32.0, mode="bilinear")
        contrast = (luma - brightness) / (luma + brightness + 8)
        return (7 * contrast).expand(-1, 3, -1, -1)


class FixedGain(nn.Module):
    def __init__(self, gain: Tensor) -> None:
        super().__init__()
        self.gain = nn.Buffer(gain.detach().view(-1, 1, 1, 1))

    def forward(self, weight: Tensor) -> Tensor:
        return weight * self.gain


def scale_convolution(convolution: nn.Conv2d, gain: Tensor) -> nn.Conv2d:
    parametrize.register_parametrization(convolution, "weight", FixedGain(gain))
    return convolution


def fold_batch_normalisation(layers: nn.Sequential) -> None:
    """Merges each normalisation into its convolution, which speeds up training on a CPU."""
    for index, layer in enumerate(layers):
        previous = layers[index - 1]
        if isinstance(layer, nn.BatchNorm2d) and isinstance(previous, nn.Conv2d):
            offset = layer(torch.zeros(1, layer.num_features, 1, 1)).flatten()
            gain = layer(torch.ones(1, layer.num_features, 1, 1)).flatten() - offset
            previous.bias = nn.Parameter(offset.detach())
            # Depthwise kernels hold few parameters, but their gradients are slow to compute.
            previous.requires_grad_(previous.groups == 1)
            scale_convolution(previous, gain)
            layers[index] = nn.Identity()


class DefectNetwork(nn.Module):
    """Input: uint8 (batch, 1, height, width), with sides that are multiples of 32.

    The input is greyscale because colour separates the training sources better than the defects.
    """

    def __init__(self) -> None:
        super().__init__()
        backbone = load_pretrained_backbone(LITE2)
        nn.utils.convert_conv2d_weight_memory_format(backbone, torch.channels_last)
        for module in list(backbone.modules()):
            if isinstance(module, nn.Sequential):
                fold_batch_normalisation(module)
        stages = list(backbone.stages)
        gain = torch.tensor(FEATURE_GAIN)

        self.preprocess = ExposureNormalisation()
        self.early_stages = nn.Sequential(backbone.stem, *stages[:3]).requires_grad_(False)
        self.middle_stages = nn.Sequential(*stages[3:5])
        self.late_stage = stages[5]
        self.middle_projection = scale_convolution(
            nn.Conv2d(LITE2.stage_channels[4], HEAD_CHANNELS, 1), gain
        )
        self.late_projection = nn.Sequential(
            scale_convolution(nn.Conv2d(LITE2.stage_channels[5], HEAD_CHANNELS, 1), gain),
            nn.Upsample(scale_factor=2.0),
        )
        self.head = nn.Sequential(
            nn.Conv2d(HEAD_CHANNELS, HEAD_CHANNELS, 3, padding=1),
            nn.ReLU(),
            nn.Conv2d(HEAD_CHANNELS, len(CHANNELS), 1),
        )

    def load_mean_weights(self, paths: Sequence[Path]) -> None:
        states = [torch.load(path) for path in paths]
        self.load_state_dict(
            {name: torch.stack([state[name] for state in states]).mean(dim=0) for name in states[0]}
        )

    def forward(self, pixels: Tensor) -> Tensor:
        middle_features = self.middle_stages(self.early_stages(self.preprocess(pixels)))
        late_features = self.late_stage(middle_features)
        logits: Tensor = self.head(
            self.middle_projection(middle_features) + self.late_projection(late_features)
        )
        return logits
