"""EfficientNet-Lite4, assembled from its weight tensors and run on onnxruntime."""

from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from onnx import NodeProto, TensorProto, helper, numpy_helper
from PIL import Image

FloatArray = NDArray[np.float32]

BACKBONE_NAME = "efficientnet_lite4"
BLOCK_COUNT = 30
DOWNSAMPLING_BLOCKS = {1, 5, 9, 21}
BLOCKS_WITHOUT_RESIDUAL = {0, 1, 5, 9, 15, 21, 29}
# The graph's outputs and their channel counts. The last layer is specialised to ImageNet's
# classes; the earlier ones keep details that separate animals which ImageNet lacks.
CHANNEL_COUNT_BY_OUTPUT = {
    "block21_conv0_relu6": 960,
    "block24_conv1_relu6": 1632,
    "block29_conv0_relu6": 1632,
    "conv0_relu6": 1280,
}
ONNX_OPSET_VERSION = 17
ONNX_IR_VERSION = 9


class Backbone:
    """Thread-safe. Each call runs on the calling thread, so it occupies one core."""

    def __init__(self, model_directory: Path) -> None:
        weights_directory = model_directory / BACKBONE_NAME
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        # Input sizes vary, and the arena and the memory patterns would grow with each new one.
        options.enable_cpu_mem_arena = False
        options.enable_mem_pattern = False
        self._session = onnxruntime.InferenceSession(
            _GraphBuilder(weights_directory).build_model(),
            options,
            providers=["CPUExecutionProvider"],
        )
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


class _GraphBuilder:
    """Each `_add_` method appends nodes and returns the name of their output."""

    def __init__(self, weights_directory: Path) -> None:
        self._weights_directory = weights_directory
        self._nodes: list[NodeProto] = []
        self._tensors = [
            numpy_helper.from_array(np.array(0, np.float32), "zero"),
            numpy_helper.from_array(np.array(6, np.float32), "six"),
        ]

    def build_model(self) -> bytes:
        output = "image"
        for index in range(BLOCK_COUNT):
            output = self._add_block(index, output)
        self._add_relu6(self._add_convolution("conv0", output))
        graph = helper.make_graph(
            self._nodes,
            BACKBONE_NAME,
            [helper.make_tensor_value_info("image", TensorProto.FLOAT, [1, 3, "height", "width"])],
            [
                helper.make_tensor_value_info(name, TensorProto.FLOAT, None)
                for name in CHANNEL_COUNT_BY_OUTPUT
            ],
            self._tensors,
        )
        model = helper.make_model(
            graph,
            opset_imports=[helper.make_opsetid("", ONNX_OPSET_VERSION)],
            ir_version=ONNX_IR_VERSION,
        )
        return bytes(model.SerializeToString())

    def _add_block(self, index: int, source: str) -> str:
        name = f"block{index}"
        expanded = self._add_convolution(f"{name}_conv0", source, stride=2 if index == 0 else 1)
        filtered = self._add_convolution(
            f"{name}_conv1",
            self._add_relu6(expanded),
            stride=2 if index in DOWNSAMPLING_BLOCKS else 1,
            is_depthwise=True,
        )
        projected = self._add_convolution(f"{name}_conv2", self._add_relu6(filtered))
        if index in BLOCKS_WITHOUT_RESIDUAL:
            return projected
        self._nodes.append(helper.make_node("Add", [projected, source], [name]))
        return name

    def _add_convolution(
        self, name: str, source: str, *, stride: int = 1, is_depthwise: bool = False
    ) -> str:
        weights = np.load(self._weights_directory / f"{name}_w.npy")
        bias = np.load(self._weights_directory / f"{name}_b.npy").reshape(-1)
        self._nodes.append(
            helper.make_node(
                "Conv",
                [
                    source,
                    self._add_tensor(f"{name}_w", weights),
                    self._add_tensor(f"{name}_b", bias),
                ],
                [name],
                strides=[stride, stride],
                group=len(weights) if is_depthwise else 1,
                auto_pad="SAME_UPPER",
            )
        )
        return name

    def _add_tensor(self, name: str, values: NDArray[np.float16]) -> str:
        # The session retains the serialised model, so float16 halves that copy. The cast to
        # float32 is folded when the session is created.
        self._tensors.append(numpy_helper.from_array(values, f"{name}_float16"))
        self._nodes.append(
            helper.make_node("Cast", [f"{name}_float16"], [name], to=TensorProto.FLOAT)
        )
        return name

    def _add_relu6(self, source: str) -> str:
        output = f"{source}_relu6"
        self._nodes.append(helper.make_node("Clip", [source, "zero", "six"], [output]))
        return output
