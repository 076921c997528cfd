"""Writes a SmolLM2 checkpoint as a quantized GGUF: convert.py FOLDER OUTPUT QUANTIZATION NAME

The tensor names, quantizer, vocabulary reader and writer are llama.cpp's own `gguf` package. Its
convert_hf_to_gguf.py would add gigabytes of PyTorch only to read the weights, which NumPy can do.
"""

import json
import sys
from pathlib import Path

import gguf
import numpy as np
from tqdm import tqdm

Type = gguf.GGMLQuantizationType


def read_tensors(path):
    """Maps each name in a safetensors file to its bfloat16 bytes, without loading them."""
    data = np.memmap(path, mode="r")
    header_end = 8 + int.from_bytes(data[:8], "little")
    header = json.loads(bytes(data[8:header_end]))
    header.pop("__metadata__", None)
    return {
        name: data[header_end:][slice(*entry["data_offsets"])].reshape(*entry["shape"][:-1], -1)
        for name, entry in header.items()
    }


def interleave_rotary_halves(weights, heads):
    """Transformers keeps the two halves of a head apart; llama.cpp rotates neighbouring rows."""
    return weights.reshape(heads, 2, -1, weights.shape[1]).swapaxes(1, 2).reshape(weights.shape)


def add_shape(writer, config):
    writer.add_vocab_size(config["vocab_size"])
    writer.add_block_count(config["num_hidden_layers"])
    writer.add_context_length(config["max_position_embeddings"])
    writer.add_embedding_length(config["hidden_size"])
    writer.add_feed_forward_length(config["intermediate_size"])
    writer.add_head_count(config["num_attention_heads"])
    writer.add_head_count_kv(config["num_key_value_heads"])
    writer.add_rope_dimension_count(config["hidden_size"] // config["num_attention_heads"])
    writer.add_rope_freq_base(config["rope_theta"])
    writer.add_layer_norm_rms_eps(config["rms_norm_eps"])


def add_vocabulary(writer, folder):
    tokenizer = json.loads((folder / "tokenizer.json").read_bytes())
    ids = tokenizer["model"]["vocab"]
    tokens = sorted(ids, key=ids.get)
    control = {token["content"] for token in tokenizer["added_tokens"]}
    writer.add_tokenizer_model("gpt2")
    writer.add_tokenizer_pre("smollm")
    writer.add_token_list(tokens)
    writer.add_token_types([gguf.TokenType.CONTROL if token in control else gguf.TokenType.NORMAL for token in tokens])
    gguf.SpecialVocab(folder, load_merges=True).add_to_gguf(writer, quiet=True)
    writer.add_add_space_prefix(False)
    writer.add_add_bos_token(False)


def add_weights(writer, folder, config, quantization):
    names = gguf.get_tensor_name_map(gguf.MODEL_ARCH.LLAMA, config["num_hidden_layers"])
    rotary_heads = {"q_proj": config["num_attention_heads"], "k_proj": config["num_key_value_heads"]}
    for name, raw in tqdm(read_tensors(folder / "model.safetensors").items(), "Converting", disable=None):
        weights = gguf.dequantize(raw, Type.BF16)
        layer = name.split(".")[-2]
        if layer in rotary_heads:
            weights = interleave_rotary_halves(weights, rotary_heads[layer])
        # The embedding doubles as the output layer, which suffers most from few bits.
        stored = Type.F32 if weights.ndim == 1 else Type.Q8_0 if layer == "embed_tokens" else quantization
        writer.add_tensor(names.get_name(name, [".weight"]), gguf.quantize(weights, stored), raw_dtype=stored)


def convert(folder, output, quantization, name):
    config = json.loads((folder / "config.json").read_bytes())
    if (config["model_type"], config["torch_dtype"]) != ("llama", "bfloat16"):
        sys.exit("Only Llama-architecture checkpoints in bfloat16 can be converted.")
    writer = gguf.GGUFWriter(output, "llama")
    writer.add_name(name)
    writer.add_file_type(gguf.LlamaFileType[f"MOSTLY_{quantization}"])
    writer.add_quantization_version(gguf.GGML_QUANT_VERSION)
    add_shape(writer, config)
    add_vocabulary(writer, folder)
    add_weights(writer, folder, config, Type[quantization])
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()


if __name__ == "__main__":
    convert(Path(sys.argv[1]), *sys.argv[2:])
