from django.urls import path

from rakan.chat import views

urlpatterns = [
    path("channels", views.ChannelListView.as_view()),
    path("channels/<uuid:id>", views.ChannelDetailView.as_view()),
    path("channels/<uuid:id>/leave", views.GroupLeaveView.as_view()),
    path("channels/<uuid:id>/members", views.MemberListView.as_view()),
    path("channels/<uuid:id>/messages", views.MessageListView.as_view()),
    path("channels/<uuid:id>/non-members", views.NonMemberListView.as_view()),
    path("channels/<uuid:id>/read", views.ChannelReadView.as_view()),
    path("channels/<uuid:id>/rename", views.GroupRenameView.as_view()),
    path("messages", views.MessageSendView.as_view()),
]
