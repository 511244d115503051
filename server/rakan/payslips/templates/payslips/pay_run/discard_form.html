<form method="post" action="{% url 'pay-run-discard' pay_run.id %}">
  {% csrf_token %}<button type="submit" class="rk-button">Discard pay run</button>
</form>
