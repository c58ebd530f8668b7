"""Assembles EfficientNet-Lite4's weight tensors into an ONNX model."""

from collections.abc import Iterable
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from onnx import NodeProto, TensorProto, helper, numpy_helper

BLOCK_COUNT = 30
DOWNSAMPLING_BLOCKS = {1, 5, 9, 21}
BLOCKS_WITHOUT_RESIDUAL = {0, 1, 5, 9, 15, 21, 29}
ONNX_OPSET_VERSION = 17
ONNX_IR_VERSION = 9


class GraphBuilder:
    """Each `_add_` method appends nodes and returns the name of their output."""

    def __init__(self, weights_directory: Path) -> None:
        self._weights_directory = weights_directory
        self._nodes: list[NodeProto] = []
        self._tensors = [
            numpy_helper.from_array(np.array(0, np.float32), "zero"),
            numpy_helper.from_array(np.array(6, np.float32), "six"),
        ]

    def build_model(self, output_names: Iterable[str]) -> bytes:
        output = "image"
        for index in range(BLOCK_COUNT):
            output = self._add_block(index, output)
        self._add_relu6(self._add_convolution("conv0", output))
        graph = helper.make_graph(
            self._nodes,
            "backbone",
            [helper.make_tensor_value_info("image", TensorProto.FLOAT, [1, 3, "height", "width"])],
            [helper.make_tensor_value_info(name, TensorProto.FLOAT, None) for name in output_names],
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
        # float16 halves the memory that building takes. The session folds the cast on creation.
        self._tensors.append(numpy_helper.from_array(values, f"{name}_float16"))
        self._nodes.append(
            helper.make_node("Cast", [f"{name}_float16"], [name], to=TensorProto.FLOAT)
        )
        return name

    def _add_relu6(self, source: str) -> str:
        output = f"{source}_relu6"
        self._nodes.append(helper.make_node("Clip", [source, "zero", "six"], [output]))
        return output
