"""Order numbers such as CR-7K3M9-QXD2H. They are random, since one helps to prove ownership."""

import re
import secrets

# Without the characters that are easily confused: 0, 1, I, L, O and U.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10


def format_order_number(code: str) -> str:
    return f"CR-{code[:5]}-{code[5:]}"


def generate_order_number() -> str:
    return format_order_number("".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH)))


def normalize_order_number(text: str) -> str:
    """Accepts any case and separators, with or without the prefix."""
    return format_order_number(re.sub("[^0-9A-Z]", "", text.upper())[-CODE_LENGTH:])
