export function addTask(owner, fields = {}) {
  const schedule = { type: "daily", time: "07:30", timeZone: "Europe/Berlin" };
  return owner.post("/api/tasks", { title: "Digest", prompt: "Sum up the news.", schedule, ...fields });
}

/** A task, with a page in its folder and an open comment on that page. */
export async function commentedTask(owner, fields = {}) {
  const folder = await owner.post("/api/folders", { name: "Research" });
  const page = await owner.writePage("Report", "Sales rose.\n\nCosts fell.\n", folder.id);
  const comment = await owner.post(`/api/documents/${page}/comments`, { body: "add sources" });
  const task = await addTask(owner, { folderId: folder.id, ...fields });
  const readComment = async () =>
    (await owner.get(`/api/documents/${page}/comments`)).items.find(({ id }) => id === comment.id);
  return { folder, page, comment, task, readComment };
}
