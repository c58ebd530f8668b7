from datetime import datetime

from pydantic import BaseModel
from sqlalchemy import ColumnElement, ForeignKey
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from cranny.advisor.profile import SpeciesProfile
from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import LocalizedText
from cranny.pests.sheet import PestSheet


class ReferencePhoto(BaseModel):
    asset_id: str
    author: str
    licence: str
    source_url: str | None = None


class Pest(Base):
    __tablename__ = "pests"

    id: Mapped[str] = mapped_column(primary_key=True)
    sheet: Mapped[PestSheet] = mapped_column(PydanticJson(PestSheet))
    profile: Mapped[SpeciesProfile] = mapped_column(PydanticJson(SpeciesProfile))
    plate_asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"))
    photos: Mapped[list[ReferencePhoto]] = mapped_column(
        PydanticJson(list[ReferencePhoto]), default=list
    )
    is_edited: Mapped[bool] = mapped_column(default=False, doc="The loader skips an edited pest.")
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    @hybrid_property
    def name(self) -> LocalizedText:
        return self.sheet.name

    @name.inplace.expression
    @classmethod
    def _select_name(cls) -> ColumnElement[LocalizedText]:
        return cls.sheet["name"]


class SignPlate(Base):
    """A picture of droppings, holes or a nest, which the advisor's questions show."""

    __tablename__ = "sign_plates"

    id: Mapped[str] = mapped_column(primary_key=True)
    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"))
