"""Generated document files for the fault tests and the benchmarks."""

from io import BytesIO
from math import isqrt
from random import Random

from PIL import Image


def create_scan(seed: str, *, size_bytes: int = 500_000, file_format: str = "PNG") -> bytes:
    """Return an incompressible PDF, JPEG or PNG of about `size_bytes`, whose pixels are determined by `seed`."""
    side_length = isqrt(size_bytes)
    image = Image.frombytes("L", (side_length, side_length), Random(seed).randbytes(side_length**2))
    stream = BytesIO()
    # With these options, every format takes about one byte a pixel.
    image.save(stream, file_format, compress_level=0, quality=95)
    return stream.getvalue()
