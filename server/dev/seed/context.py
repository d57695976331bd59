from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert

from dev.seed.people import DemoPerson
from dev.seed.stands import DemoStand
from standboard.clubs.slots import get_local_date, get_slot_end
from standboard.clubs.writes import ClubWrite
from standboard.database import Base
from standboard.schemas import Slot

Row = dict[str, Any]


def derive_id(club_id: UUID, *key: object) -> UUID:
    """Return the same id on every run, so that seeding again inserts no record twice."""
    return uuid5(club_id, "/".join(map(str, key)))


@dataclass(frozen=True)
class SeedContext:
    write: ClubWrite
    # Only active members and unarchived stands.
    user_ids: dict[DemoPerson, UUID]
    stand_ids: dict[DemoStand, UUID]

    @property
    def today(self) -> date:
        return get_local_date(self.write.now, self.write.club.timezone)

    @property
    def current_slot(self) -> Slot:
        noon = get_slot_end(self.today, "am", self.write.club.timezone)
        return "am" if self.write.now < noon else "pm"

    def can_hunt(self, person: DemoPerson, stand: DemoStand) -> bool:
        return person in self.user_ids and stand in self.stand_ids

    def build_row(self, person: DemoPerson, stand: DemoStand, day: date, slot: Slot) -> Row:
        """Build the columns that bookings, check-ins and logs have in common."""
        return {
            "id": derive_id(self.write.club.id, person.display_name, stand.name, day, slot),
            "club_id": self.write.club.id,
            "stand_id": self.stand_ids[stand],
            "user_id": self.user_ids[person],
            "date": day,
            "slot": slot,
            "version": self.write.version,
        }

    async def insert_missing_rows(self, model: type[Base], rows: list[Row]) -> list[Row]:
        """Insert and return the rows that conflict with no stored row."""
        if not rows:
            return []
        result = await self.write.session.scalars(
            insert(model).on_conflict_do_nothing().returning(model.__table__.c.id),
            rows,
            execution_options={"render_nulls": True},
        )
        inserted_ids = set(result)
        return [row for row in rows if row["id"] in inserted_ids]
