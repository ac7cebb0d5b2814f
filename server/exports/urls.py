from django.urls import path

from exports import views

urlpatterns = [
    path("export", views.ArchiveView.as_view()),
    path("export/words", views.WordExportView.as_view()),
]
