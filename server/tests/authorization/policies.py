"""Each policy maps every caller to ALLOWED, an error status or an operation's `errorCode`."""

ALLOWED = "allowed"

# "author" is a member who owns the records that the cases act on. "member" owns none.
CALLERS = ("anonymous", "non_member", "removed_member", "member", "author", "admin", "owner")

PUBLIC = dict.fromkeys(CALLERS, ALLOWED)
SIGNED_IN = PUBLIC | {"anonymous": 401}
MEMBERS = SIGNED_IN | {"non_member": 404, "removed_member": 404}
ADMINS = MEMBERS | {"member": 403, "author": 403}
OWNER = ADMINS | {"admin": 403}
