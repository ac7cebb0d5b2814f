from django.urls import path

from files import image_views, views

urlpatterns = [
    path("books/<uuid:book_id>/files", views.BookFileListView.as_view()),
    path("books/<uuid:book_id>/track-order", views.TrackOrderView.as_view()),
    path("uploads/<uuid:upload_id>", views.UploadDetailView.as_view()),
    path("files/<uuid:file_id>", views.FileDetailView.as_view()),
    path("files/<uuid:file_id>/url", views.FileUrlView.as_view()),
    path("tracks/<uuid:track_id>", views.TrackDetailView.as_view()),
    path("books/<uuid:book_id>/cover", image_views.CoverView.as_view()),
    path("members/<uuid:member_id>/avatar", image_views.AvatarView.as_view()),
    path("images/<uuid:image_id>", image_views.ImageDetailView.as_view()),
]
