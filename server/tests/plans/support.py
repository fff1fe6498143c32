def get_plan(client):
    return client.get("/plan").json


def list_tasks(client, kind):
    return [task for task in get_plan(client)["tasks"] if task["kind"] == kind]


def set_done(client, task, done=True):
    return client.patch(f"/plan/tasks/{task['id']}", json={"done": done})


def update_profile(client, **fields):
    client.put("/profile", json=client.get("/me").json["profile"] | fields)
