from datetime import datetime
from itertools import product
from random import Random
from uuid import uuid4

from standboard.users.models import User

FIRST_NAMES = "Sam Dale Ray Jo Alex Wyatt Emma Chris Hank Nora Cole Beth Owen Ruth Gus Tess Ben Ada"
LAST_NAMES = "Hale Walker Miller Turner Lee Brooks Reed Owens Pruitt Yates Boone Dunn Tate Webb"


def generate_users(random: Random, user_count: int, created_at: datetime) -> list[User]:
    names = [" ".join(name) for name in product(FIRST_NAMES.split(), LAST_NAMES.split())]
    return [
        User(email=f"{uuid4().hex[:12]}@example.com", display_name=name, created_at=created_at)
        for name in random.sample(names, user_count)
    ]
