def test_suggestions_match_typed_prefix(client):
    response = client.get("/role-suggestions?q=civil+eng")

    assert response.json == {"items": [{"title": "Civil engineer"}], "nextCursor": None}
