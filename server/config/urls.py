from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("families.urls")),
    path("", include("children.urls")),
    path("", include("books.urls")),
    path("", include("reading.urls")),
    path("", include("files.urls")),
    path("", include("reviews.urls")),
    path("", include("words.urls")),
    path("", include("sync.urls")),
    path("", include("catalog.urls")),
    path("", include("dictionary.urls")),
    path("", include("imports.urls")),
    path("", include("exports.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
