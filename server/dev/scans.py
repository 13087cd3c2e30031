"""Generated document files for the fault tests and the benchmarks."""

from io import BytesIO
from math import isqrt
from random import Random

from PIL import Image


def create_scan(seed: str, *, size_bytes: int = 500_000) -> bytes:
    """Return an incompressible PNG of about `size_bytes` that is particular to `seed`."""
    side_length = isqrt(size_bytes)
    image = Image.frombytes("L", (side_length, side_length), Random(seed).randbytes(side_length**2))
    stream = BytesIO()
    image.save(stream, "PNG", compress_level=0)
    return stream.getvalue()
