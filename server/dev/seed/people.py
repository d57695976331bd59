from dataclasses import dataclass

from standboard.clubs.models import Role


@dataclass(frozen=True)
class DemoPerson:
    display_name: str
    role: Role | None
    # The relative frequency with which this person is the author of a log.
    hunt_weight: int = 0

    def build_email(self, suffix: str = "") -> str:
        return f"{self.display_name.split()[0].lower()}{suffix}@example.com"


SAM = DemoPerson("Sam Hale", "owner", hunt_weight=5)
DALE = DemoPerson("Dale Walker", "admin", hunt_weight=7)
RAY = DemoPerson("Ray Miller", "member", hunt_weight=6)
JO = DemoPerson("Jo Turner", "member", hunt_weight=3)
ALEX = DemoPerson("Alex Lee", "member", hunt_weight=2)
# Has a pending join request.
CASEY = DemoPerson("Casey Brooks", None)
# Has no club and no join request.
MORGAN = DemoPerson("Morgan Reed", None)

MEMBERS = [SAM, DALE, RAY, JO, ALEX]
PEOPLE = [*MEMBERS, CASEY, MORGAN]
