"""Fits the network that src/coach/reader/network.ts runs.

Usage: fitNetwork.py EXAMPLES_JSON WORD_VECTORS_JSON OUTPUT_JSON
"""

import json
import sys
from collections import Counter

import jax
import jax.numpy as jnp
import numpy
import optax

from stored import restored, stored

CLUE_WIDTH, WORD_WIDTH, MEMORY, GIST = 48, 96, 64, 192
EPOCHS, BATCH = 20, 96
LENGTHS = (8, 12, 17, 24, 48)
MOST_CLUES = 4
RAREST_CLUE = 3

# The default generator would take most of the time on a CPU.
jax.config.update("jax_default_prng_impl", "unsafe_rbg")

data = json.load(open(sys.argv[1]))
examples, sizes = data["examples"], data["sizes"]
vectors = restored(json.load(open(sys.argv[2]))["vectors"])
# Row -1 stands for a word without a vector.
vectors = jnp.array(numpy.vstack([vectors, numpy.zeros_like(vectors[:1])]))
counts = Counter(clue for example in examples for clues in example["clues"] for clue in clues)
clues = sorted(clue for clue, count in counts.items() if count >= RAREST_CLUE)
clue_rows = {clue: row for row, clue in enumerate(clues)}
random = numpy.random.default_rng(1)


def matrix(rows, columns):
    weights = random.normal(0, rows**-0.5, (rows, columns))
    return jnp.array(numpy.vstack([weights, numpy.zeros((1, columns))]), jnp.float32)


def layer(weights, *inputs):
    return jnp.concatenate(inputs, -1) @ weights[:-1] + weights[-1]


def recur(take, keep, inputs, mask, reverse):
    """A gated recurrent unit over the words of each message."""

    def step(memory, at):
        taken, is_word = at
        (new_reset, new_update, new), (old_reset, old_update, old) = (
            jnp.split(part, 3, -1) for part in (taken, layer(keep, memory))
        )
        update = jax.nn.sigmoid(new_update + old_update)
        fresh = jnp.tanh(new + jax.nn.sigmoid(new_reset + old_reset) * old)
        memory = (update * memory + (1 - update) * fresh) * is_word[:, None]
        return memory, memory

    start = jnp.zeros((len(inputs), MEMORY))
    _, states = jax.lax.scan(step, start, (layer(take, inputs).swapaxes(0, 1), mask.T), reverse=reverse)
    return states.swapaxes(0, 1)


def forward(weights, batch, key):
    keys = iter(jax.random.split(key, 10))

    def dropped(values, rate=0.2):
        return values * jax.random.bernoulli(next(keys), 1 - rate, values.shape) / (1 - rate)

    # Hiding a word's own clue often makes the network lean on its vector, as it must for a new word.
    clued = (weights["clues"][batch["clues"]] * dropped(batch["clues"] >= 0, 0.3)[..., None]).sum(2)
    mask = batch["mask"]
    words = jax.nn.relu(layer(weights["word"], dropped(vectors[batch["vectors"]], 0.15), clued))
    words *= jax.random.bernoulli(next(keys), 0.95, mask.shape)[..., None]
    forth = recur(weights["forthTake"], weights["forthKeep"], dropped(words, 0.15), mask, reverse=False)
    back = recur(weights["backTake"], weights["backKeep"], dropped(words, 0.15), mask, reverse=True)
    states = jnp.concatenate([forth, back], -1)
    both = jnp.concatenate([states, words], -1)
    strongest = jnp.where(mask[..., None] > 0, both, -1).max(1)
    mean = (both * mask[..., None]).sum(1) / mask.sum(1, keepdims=True)
    context = jax.nn.one_hot(batch["context"], sizes["contexts"])
    gist = jax.nn.relu(layer(weights["gist"], dropped(strongest), dropped(mean), context))
    return layer(weights["labels"], dropped(gist), dropped(strongest)), layer(weights["roles"], dropped(states), words)


def choice_loss(logits, labels):
    """Nothing where the label is -1."""
    smoothed = optax.smooth_labels(jax.nn.one_hot(labels, logits.shape[-1]), 0.01)
    return (optax.softmax_cross_entropy(logits, smoothed) * (labels >= 0)).sum()


def loss(weights, batch, key):
    labels, roles = forward(weights, batch, key)
    *groups, tags = jnp.split(labels, numpy.cumsum(sizes["choices"]), -1)
    chosen = sum(choice_loss(logits, batch["choices"][:, index]) for index, logits in enumerate(groups))
    tagged = (optax.sigmoid_binary_cross_entropy(tags, batch["tags"]) * (batch["tags"] >= 0)).sum()
    return (chosen + tagged + 0.7 * choice_loss(roles, batch["roles"])) / BATCH


def padded(example, length):
    def fill(values, filler=-1):
        return (values + [filler] * length)[:length]

    rows = [([clue_rows.get(clue, -1) for clue in own] + [-1] * MOST_CLUES)[:MOST_CLUES] for own in example["clues"]]
    return {
        "vectors": fill(example["vectors"]),
        "clues": fill(rows, [-1] * MOST_CLUES),
        "roles": fill(example["roles"]),
        "mask": fill([1.0] * len(rows), 0.0),
        **{name: example[name] for name in ("choices", "tags", "contexts")},
    }


def buckets():
    """Messages of like length train together."""
    for shortest, longest in zip((0, *LENGTHS), LENGTHS):
        own = [padded(one, longest) for one in examples if shortest < min(len(one["clues"]), LENGTHS[-1]) <= longest]
        if own:
            yield {name: numpy.array([one[name] for one in own]) for name in own[0]}


def batches(bucket):
    size = len(bucket["mask"])
    for rows in numpy.resize(random.permutation(size), (-(-size // BATCH), BATCH)):
        batch = {name: values[rows] for name, values in bucket.items()}
        odds = batch.pop("contexts")
        yield {**batch, "context": (random.random((BATCH, 1)) > odds.cumsum(1)[:, :-1]).sum(1)}


both_width = 2 * MEMORY + WORD_WIDTH
weights = {
    "clues": jnp.array(random.normal(0, 0.1, (len(clues), CLUE_WIDTH)), jnp.float32),
    "word": matrix(vectors.shape[1] + CLUE_WIDTH, WORD_WIDTH),
    **{f"{way}Take": matrix(WORD_WIDTH, 3 * MEMORY) for way in ("forth", "back")},
    **{f"{way}Keep": matrix(MEMORY, 3 * MEMORY) for way in ("forth", "back")},
    "gist": matrix(2 * both_width + sizes["contexts"], GIST),
    "labels": matrix(GIST + both_width, sum(sizes["choices"]) + sizes["tags"]),
    "roles": matrix(both_width, sizes["roles"]),
}
sorted_examples = list(buckets())
steps = EPOCHS * sum(len(list(batches(bucket))) for bucket in sorted_examples)
schedule = optax.warmup_cosine_decay_schedule(0, 6e-3, steps // 20, steps)
optimizer = optax.chain(optax.clip_by_global_norm(3), optax.adamw(schedule, weight_decay=0.05))


@jax.jit
def step(weights, state, batch, key):
    value, gradient = jax.value_and_grad(loss)(weights, batch, key)
    updates, state = optimizer.update(gradient, state, weights)
    return optax.apply_updates(weights, updates), state, value


state = optimizer.init(weights)
for epoch in range(EPOCHS):
    everything = [batch for bucket in sorted_examples for batch in batches(bucket)]
    keys = numpy.asarray(jax.random.split(jax.random.PRNGKey(epoch), len(everything)))
    losses = []
    for index in random.permutation(len(everything)):
        weights, state, value = step(weights, state, everything[index], keys[index])
        losses.append(value)
    print(f"\rPass {epoch + 1} of {EPOCHS}, loss {numpy.mean(losses):.2f}", end="", file=sys.stderr)
print(file=sys.stderr)

layers = {name: stored(numpy.asarray(values)) for name, values in weights.items()}
json.dump({"clues": clues, "layers": layers}, open(sys.argv[3], "w"))
