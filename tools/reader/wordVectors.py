"""Writes a short vector for each word, so that the reader can place words that its examples lack.

Usage: wordVectors.py WORDS_JSON OUTPUT_JSON
"""

import json
import sys

import numpy
import onnxruntime
from huggingface_hub import hf_hub_download
from tokenizers import Tokenizer

from stored import stored

SOURCE = "Xenova/all-MiniLM-L6-v2"
COLUMNS = 96
BATCH = 256

tokenizer = Tokenizer.from_file(hf_hub_download(SOURCE, "tokenizer.json"))


def pieces_of(word):
    """With a start and an end marker, and without padding."""
    return [piece for piece in tokenizer.encode(word).ids if piece]


def embed(words):
    session = onnxruntime.InferenceSession(hf_hub_download(SOURCE, "onnx/model.onnx"))
    for start in range(0, len(words), BATCH):
        pieces = [pieces_of(word) for word in words[start : start + BATCH]]
        longest = max(map(len, pieces))
        ids = numpy.array([row + [0] * (longest - len(row)) for row in pieces])
        mask = (ids > 0).astype(ids.dtype)
        [states] = session.run(None, {"input_ids": ids, "attention_mask": mask, "token_type_ids": 0 * ids})
        means = (states * mask[..., None]).sum(1)
        yield means / numpy.linalg.norm(means, axis=1, keepdims=True)


offered = json.load(open(sys.argv[1]))
used = offered["used"]
# A word that the source model knows as one piece is common enough to be typed.
words = sorted({*used, *(word for word in offered["dictionary"] if len(pieces_of(word)) == 3)})
vectors = numpy.concatenate(list(embed(words)))
# The directions that are kept are those along which the words of this trade differ.
of_the_trade = vectors[numpy.isin(words, used)]
centre = of_the_trade.mean(0)
_, spread, directions = numpy.linalg.svd(of_the_trade - centre, full_matrices=False)
short = (vectors - centre) @ directions[:COLUMNS].T / numpy.sqrt(spread[:COLUMNS])
short = numpy.clip(short / short.std(), -4, 4)
json.dump({"words": " ".join(words), "vectors": stored(short)}, open(sys.argv[2], "w"))
