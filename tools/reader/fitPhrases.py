"""Fits the table that src/coach/reader/phraseTable.ts runs: one linear support vector machine a label.

Usage: fitPhrases.py EXAMPLES_JSON OUTPUT_JSON
"""

import json
import sys

import numpy
from scipy import sparse
from sklearn.svm import LinearSVC

from stored import encoded, stored

CONTEXT_WEIGHT = 0.4
# Smaller weights are left out. They are most of the table and change almost no answer.
LEAST_WEIGHT = 0.13

data = json.load(open(sys.argv[1]))
examples, sizes = data["examples"], data["sizes"]
lengths = [len(example["phrases"]) for example in examples]
buckets = numpy.concatenate([example["phrases"] for example in examples])
bags = sparse.csr_matrix((numpy.ones(len(buckets)), buckets, numpy.cumsum([0, *lengths])), (len(examples), sizes["phrases"]))
rarity = numpy.log(len(examples) / (1 + numpy.bincount(buckets, minlength=sizes["phrases"]))) / 7
random = numpy.random.default_rng(1)
contexts = numpy.array([random.multinomial(1, example["contexts"]) for example in examples])
inputs = sparse.hstack(
    [sparse.diags(1 / numpy.sqrt(lengths)) @ bags @ sparse.diags(rarity), CONTEXT_WEIGHT * contexts]
).tocsr()


def answers():
    """For each label, 1 or 0 for each example, or -1 where it does not apply."""
    choices = numpy.array([example["choices"] for example in examples])
    for chosen, size in zip(choices.T, sizes["choices"]):
        for option in range(size):
            yield numpy.where(chosen < 0, -1, chosen == option)
    yield from numpy.array([example["tags"] for example in examples]).T


machines = [LinearSVC(C=1.2, tol=0.01, dual=True, random_state=1).fit(inputs[own >= 0], own[own >= 0]) for own in answers()]
by_phrase, by_context = numpy.split(numpy.array([machine.coef_[0] for machine in machines]).T, [sizes["phrases"]])
table = sparse.csr_matrix(by_phrase * (abs(by_phrase) > LEAST_WEIGHT) * rarity[:, None])
json.dump(
    {
        "labels": data["labels"],
        "rowLengths": encoded(numpy.diff(table.indptr).astype(numpy.uint8)),
        "columns": encoded(table.indices.astype(numpy.uint8)),
        "weights": stored(table.data[:, None]),
        "context": stored(numpy.vstack([CONTEXT_WEIGHT * by_context, [machine.intercept_[0] for machine in machines]])),
    },
    open(sys.argv[2], "w"),
)
