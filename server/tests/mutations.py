"""Builders of damaged files: seeded mutations of a valid file, and gzip bombs."""

import gzip
import random

MUTATION_COUNT = 40


def build_mutations(content, max_index=None):
    """Return seeded copies of `content` with bytes replaced, removed or cut off."""
    generator = random.Random(0)

    def mutate():
        index = generator.randrange(max_index or len(content))
        inserted = generator.choice([b"", b"\0", b"-", b"9" * 12, b"\xff" * 4, generator.randbytes(4)])
        removed_count = generator.choice([0, len(inserted), len(inserted), 8, len(content)])
        return content[:index] + inserted + content[index + removed_count :]

    return [mutate() for _ in range(MUTATION_COUNT)]


def write_files(directory, contents):
    paths = [directory / str(index) for index in range(len(contents))]
    for path, content in zip(paths, contents, strict=True):
        path.write_bytes(content)
    return list(map(str, paths))


def build_gzip_bomb(prefix, unit, megabyte_count):
    """Return a gzip file of `prefix` and then repeats of `unit`. Its members decompress as one stream."""
    return gzip.compress(prefix) + gzip.compress(unit * (1_000_000 // len(unit))) * megabyte_count
