async def archive_stand(admin, stand):
    (await admin.post(f"{admin.club_path}/stands/{stand['id']}/archive")).raise_for_status()
