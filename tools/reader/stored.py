"""The form in which src/coach/reader/matrix.ts reads a matrix."""

import base64

import numpy


def encoded(values):
    return base64.b64encode(values.tobytes()).decode()


def stored(matrix):
    scale = float(numpy.abs(matrix).max()) / 127
    rounded = numpy.round(numpy.asarray(matrix) / scale).astype(numpy.int8)
    return {"columns": matrix.shape[1], "scale": scale, "bytes": encoded(rounded)}


def restored(matrix):
    values = numpy.frombuffer(base64.b64decode(matrix["bytes"]), numpy.int8)
    return values.reshape(-1, matrix["columns"]).astype(numpy.float32) * matrix["scale"]
