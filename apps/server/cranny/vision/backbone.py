"""Runs EfficientNet-Lite4 on onnxruntime."""

from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from PIL import Image

from cranny.vision.graph import GraphBuilder

FloatArray = NDArray[np.float32]

BACKBONE_NAME = "efficientnet_lite4"
# The graph's outputs and their channel counts. The last layer is specialised to ImageNet's
# classes; the earlier ones keep details that separate animals which ImageNet lacks.
CHANNEL_COUNT_BY_OUTPUT = {
    "block21_conv0_relu6": 960,
    "block24_conv1_relu6": 1632,
    "block27_conv1_relu6": 1632,
    "block29_conv0_relu6": 1632,
    "conv0_relu6": 1280,
}


class Backbone:
    """Thread-safe. Each call runs on the calling thread, so it occupies one core."""

    def __init__(self, model_directory: Path) -> None:
        weights_directory = model_directory / BACKBONE_NAME
        self._session = _create_session(weights_directory)
        self._imagenet_weights = _load_tensor(weights_directory, "dense0_w")
        self._imagenet_bias = _load_tensor(weights_directory, "dense0_b").reshape(-1)

    def compute_feature_maps(self, image: Image.Image) -> list[FloatArray]:
        """Return a (rows, columns, channels) array for each of `CHANNEL_COUNT_BY_OUTPUT`.

        The last one has one cell per 32 px of the RGB `image`.
        """
        pixels = (np.asarray(image, dtype=np.float32) - 127) / 128
        outputs = self._session.run(None, {"image": pixels.transpose(2, 0, 1)[np.newaxis]})
        return [output[0].transpose(1, 2, 0) for output in outputs]

    def compute_imagenet_logits(self, features: FloatArray) -> FloatArray:
        """Map the last axis of `features` from 1,280 channels to the 1,000 ImageNet classes."""
        return features @ self._imagenet_weights + self._imagenet_bias


def _load_tensor(weights_directory: Path, name: str) -> FloatArray:
    tensor: NDArray[np.float16] = np.load(weights_directory / f"{name}.npy")
    return tensor.astype(np.float32)


def _create_session(weights_directory: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    # Input sizes vary, and each size's memory pattern would take another block of the arena.
    options.enable_mem_pattern = False
    # A session that is created from bytes retains them, so the model passes through a file.
    with TemporaryDirectory() as directory:
        model_path = Path(directory, "backbone.onnx")
        model_path.write_bytes(GraphBuilder(weights_directory).build_model(CHANNEL_COUNT_BY_OUTPUT))
        return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])
