import gc

YOUNG_GENERATION_THRESHOLD = 20_000


def configure_garbage_collection() -> None:
    """Make full collections rare and short, because each one stalls every request of a worker.

    At the default threshold, the objects of concurrent requests reach the oldest generation.
    """
    # The objects created by imports live as long as the process.
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
