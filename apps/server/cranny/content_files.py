"""Reads and validates the YAML files under `content/`."""

from pathlib import Path
from typing import Annotated, TypeVar

import yaml
from pydantic import BaseModel, ConfigDict, StringConstraints, ValidationError

CONTENT_DIRECTORY = Path(__file__).parent.parent / "content"

SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"

Slug = Annotated[str, StringConstraints(pattern=SLUG_PATTERN, max_length=80)]
ModelT = TypeVar("ModelT", bound=BaseModel)


class ContentModel(BaseModel):
    """Base of every content schema. An unknown field is an error, which catches typos."""

    model_config = ConfigDict(extra="forbid", frozen=True)


class ContentError(Exception):
    """A content file is invalid. The message names the file and the field."""


def read_content_file(path: Path, schema: type[ModelT]) -> ModelT:
    try:
        return schema.model_validate(yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader))
    except (OSError, yaml.YAMLError) as error:
        raise ContentError(f"{path}: {error}") from error
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in error.errors()
        ]
        raise ContentError(f"{path}: {'; '.join(problems)}") from error
