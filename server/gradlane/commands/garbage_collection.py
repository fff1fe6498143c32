import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """An import allocates millions of acyclic objects, which the collector would scan again and again."""
    # Frozen objects, here the loaded application, are also skipped by the collections at exit.
    gc.freeze()
    gc.disable()
    try:
        yield
    finally:
        gc.enable()
