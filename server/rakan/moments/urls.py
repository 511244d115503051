from django.urls import path

from rakan.moments import views

urlpatterns = [
    path("posts", views.PostListView.as_view()),
    path("posts/<uuid:id>", views.PostDetailView.as_view()),
    path("posts/<uuid:id>/comments", views.CommentListView.as_view()),
    path("posts/<uuid:id>/like", views.LikeView.as_view()),
    path("posts/<uuid:id>/likes", views.LikerListView.as_view()),
    path("comments/<uuid:id>", views.CommentDetailView.as_view()),
]
