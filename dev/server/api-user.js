function parseBody(response) {
  if (response.headers['content-type'] === 'image/jpeg') return response.rawPayload;
  return response.body ? response.json() : null;
}

/** Calls the API as one person. `send` returns any answer; the verbs throw unless it succeeded. */
export function apiUser({ app }, token) {
  async function send(method, url, payload, headers) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const answer = await app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    return {
      status: answer.statusCode,
      headers: answer.headers,
      body: parseBody(answer),
    };
  }

  const verb = (method) => async (url, payload) => {
    const { status, body } = await send(method, url, payload);
    if (status >= 300) throw new Error(`${method} ${url} answered ${status}: ${body.message}`);
    return body;
  };
  return {
    token,
    send,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

/** Signs in the way a person does: asks for a code and reads it from the mail. */
export async function signIn(stack, email, profile) {
  await apiUser(stack).post('/auth/code', { email });
  const { token, user } = await apiUser(stack).post('/auth/verify', {
    email,
    code: stack.catchers.codeSentTo(email),
  });
  const person = { ...apiUser(stack, token), id: user.id, email };
  if (profile) await person.patch('/me', profile);
  return person;
}

export async function pairUp(joiner, inviter) {
  const { inviteCode } = await inviter.post('/pair/invite');
  return (await joiner.post('/pair', { code: inviteCode })).couple;
}
